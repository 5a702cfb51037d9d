import swift from '@ast-grep/lang-swift';
import {type SgNode, parse, registerDynamicLanguage} from '@ast-grep/napi';
import assert from 'node:assert/strict';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {inScratchFolder, read, run, trackedFiles} from './projects';

/** With every rule off, ktlint reports only what the Kotlin parser refuses. */
export function checkKotlin(): void {
  inScratchFolder(folder => {
    const rules = join(folder, 'rules');
    writeFileSync(rules, '[*.kt]\nktlint_standard = disabled\n');
    run('ktlint', [`--editorconfig=${rules}`, ...trackedFiles('*.kt')]);
  });
}

/** The parser marks what it skipped as an error, and what it had to invent is empty. */
const faultsIn = (node: SgNode): SgNode[] =>
  node.kind() === 'ERROR' || node.text() === ''
    ? [node]
    : node.children().flatMap(faultsIn);

export function checkSwift(): void {
  registerDynamicLanguage({swift});
  const faults = trackedFiles('*.swift').flatMap(file =>
    faultsIn(parse('swift', read(file)).root()).map(
      node => `${file}:${node.range().start.line + 1}`,
    ),
  );
  assert.deepEqual(faults, []);
}
