import type {Locale} from '@/models/Language';
import type {Names} from '@/models/Route';

const HAN = /[\u3400-\u9fff]/;
const JAPANESE = /[\u3040-\u30ff\u3400-\u9fff]/;
const HANGUL = /[\uac00-\ud7af]/;
/** Anything beyond the Latin alphabets, digits and punctuation. */
const NOT_LATIN = /[^\s!-\u036f\u1e00-\u214f]/;

/** What each language reads besides Latin letters. */
const OWN_SCRIPT: Partial<Record<Locale, RegExp>> = {
  'zh-Hans': HAN,
  'zh-Hant': HAN,
  'zh-HK': HAN,
  ja: JAPANESE,
  ko: HANGUL,
};

/**
 * A name followed by its Latin one, as in "彌敦道 Nathan Road" or "明治通り
 * (Meiji-dori)". The Latin half needs lower case, which keeps "台北 101" and
 * "国贸 CBD" whole.
 */
const BILINGUAL =
  /^(.*[\u3040-\ud7af][)）]?)(?:\s*[(（](.*[a-z]{2}[ -\u024f’]*)[)）]|[\s/]+((?=.*[a-z]{2})[ -\u024f’]+))$/;

/** Macau writes the Portuguese first, in two words or more: "Rua do Campo 水坑尾街". */
const LATIN_FIRST =
  /^((?=.*[a-z]{2})[!-\u024f’]+(?: [!-\u024f’]+)+) ([\u3400-\u9fff]+)$/;

export const canRead = (name: string, locale: Locale): boolean =>
  !NOT_LATIN.test(name) || !!OWN_SCRIPT[locale]?.test(name);

function halfFor(name: string, locale: Locale): string {
  const first = BILINGUAL.exec(name);
  const last = LATIN_FIRST.exec(name);
  const native = first?.[1] ?? last?.[2];
  const latin = first?.[2] ?? first?.[3] ?? last?.[1];
  if (!native || !latin) {
    return name;
  }
  return canRead(native, locale) ? native : latin.trim();
}

function translationOf(names: Names, locale: Locale): string | undefined {
  if (!locale.startsWith('zh')) {
    return names[locale];
  }
  const [own, other] =
    locale === 'zh-Hans' ? ['zh-Hans', 'zh-Hant'] : ['zh-Hant', 'zh-Hans'];
  return (
    names[own] ?? names.zh ?? (HAN.test(names.name) ? undefined : names[other])
  );
}

/** One name, in the reader's script where the map has it. */
export function nameFor(names: Names, locale: Locale): string {
  const name = halfFor(translationOf(names, locale) ?? names.name, locale);
  return canRead(name, locale) ? name : (names.en ?? name);
}
