import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { readText } from './files';

registerDynamicLanguage({ swift });

export function parseSwift(file) {
  return parse('swift', readText(file)).root();
}

export function findNodes(root, kind) {
  return root.findAll({ rule: { kind } });
}
