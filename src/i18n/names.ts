import type {Locale} from '@/models/Language';
import type {Names} from '@/models/Route';

const CJK = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const HAN = /[\u3400-\u9fff]/;

/**
 * A CJK name followed by its Latin one, as in "彌敦道 Nathan Road" or
 * "明治通り (Meiji-dori)". The Latin half needs a lower-case word, which keeps
 * "台北 101" and "国贸 CBD" whole.
 */
const BILINGUAL =
  /^(.*[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af][)）]?)\s*[\s/(（]\s*((?=.*[a-z]{2})[ -\u024f’]+?)[)）]?$/;

/** The map's tags to try for each Chinese locale, before `name:zh`. */
const SCRIPT_TAG: Partial<Record<Locale, string>> = {
  'zh-Hans': 'zh-Hans',
  'zh-Hant': 'zh-Hant',
  'zh-HK': 'zh-Hant',
};

function halfFor(name: string, locale: Locale): string {
  const halves = CJK.test(name) ? BILINGUAL.exec(name) : null;
  if (!halves) {
    return name;
  }
  const [, native, latin] = halves;
  const readsNative =
    locale === 'ko'
      ? !HAN.test(native)
      : locale === 'ja' || !!SCRIPT_TAG[locale];
  const opened = latin.split('(').length > latin.split(')').length;
  return (readsNative ? native : opened ? `${latin})` : latin).trim();
}

/** One name, in the reader's script where the map has it. */
export function nameFor(names: Names, locale: Locale): string {
  const script = SCRIPT_TAG[locale];
  if (script) {
    const otherScript = names['zh-Hans'] ?? names['zh-Hant'];
    const fallback = HAN.test(names.name) ? undefined : otherScript;
    return halfFor(names[script] ?? names.zh ?? fallback ?? names.name, locale);
  }
  const local = halfFor(names[locale] ?? names.name, locale);
  const unreadable =
    !names[locale] &&
    (locale === 'ko' ? HAN : CJK).test(local) &&
    locale !== 'ja';
  return unreadable ? (names.en ?? local) : local;
}
