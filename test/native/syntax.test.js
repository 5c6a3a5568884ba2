import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { listNativeSourcePaths, readProjectFile } from './nativeSources.js';

registerDynamicLanguage({ kotlin, swift });

/** The parser reports an unexpected token as an ERROR node, and a missing one as an empty node. */
function listErrorLines(node) {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) {
    return [start.line + 1];
  }
  return node.children().flatMap(listErrorLines);
}

describe.each([
  { language: 'swift', extension: '.swift', invalidSource: 'struct Bar {\n  let top: = 1\n}' },
  { language: 'kotlin', extension: '.kt', invalidSource: 'class Bar {\n  val top = max(1, 2\n}' },
])('$language', ({ language, extension, invalidSource }) => {
  test('the syntax check reports invalid source', () => {
    const errorLines = listErrorLines(parse(language, invalidSource).root());

    expect(errorLines).not.toEqual([]);
  });

  test.each(listNativeSourcePaths(extension))('%s has no syntax error', (filePath) => {
    const errorLines = listErrorLines(parse(language, readProjectFile(filePath)).root());

    expect(errorLines).toEqual([]);
  });
});
