import { readFileSync } from 'node:fs';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { Lang, type NapiConfig, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { listFiles } from './projectFiles';

registerDynamicLanguage({ kotlin, swift });

const LANGUAGES = { '.kt': 'kotlin', '.swift': 'swift', '.ts': Lang.TypeScript };
type Extension = keyof typeof LANGUAGES;

function parseFile(path: string, extension: Extension): SgNode {
  return parse(LANGUAGES[extension], readFileSync(path, 'utf8')).root();
}

function findNodes(directory: string, extension: Extension, rule: NapiConfig['rule']): SgNode[] {
  return listFiles(directory, extension).flatMap((path) =>
    parseFile(path, extension).findAll({ rule }),
  );
}

function listDescendants(node: SgNode): SgNode[] {
  return node.children().flatMap((child) => [child, ...listDescendants(child)]);
}

/** Returns `path:line` for each error. The parser represents a missing token as an empty node. */
export function findSyntaxErrors(directory: string, extension: Extension): string[] {
  return listFiles(directory, extension).flatMap((path) => {
    const root = parseFile(path, extension);
    return [root, ...listDescendants(root)]
      .filter((node) => node.kind() === 'ERROR' || node.text() === '')
      .map((node) => `${path}:${node.range().start.line + 1}`);
  });
}

/** Returns the sorted members of the string literal union called `typeName`. */
export function findUnionMembers(directory: string, typeName: string): string[] {
  const literals = findNodes(directory, '.ts', {
    kind: 'string_fragment',
    inside: { kind: 'type_alias_declaration', regex: `^type ${typeName} =`, stopBy: 'end' },
  });
  if (literals.length === 0) throw new Error(`${directory} has no union type ${typeName}`);
  return literals.map((literal) => literal.text()).sort();
}

/** Returns the sorted raw values of the `String` enum called `enumName`. */
export function findSwiftRawValues(directory: string, enumName: string): string[] {
  const cases = findNodes(directory, '.swift', {
    kind: 'enum_entry',
    inside: { kind: 'class_declaration', regex: `^enum ${enumName}:`, stopBy: 'end' },
  });
  return cases
    .flatMap((node) => node.find({ rule: { kind: 'line_str_text' } }) ?? node.field('name') ?? [])
    .map((node) => node.text())
    .sort();
}
