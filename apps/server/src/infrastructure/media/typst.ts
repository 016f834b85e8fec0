import { fileURLToPath } from 'node:url';
import { NodeCompiler, type CompileDocArgs } from '@myriaddreamin/typst-ts-node-compiler';

// In fallback order. Noto Sans SC also has kana and traditional Chinese characters.
const FONT_FAMILIES = [
  'Noto Sans',
  'Noto Sans Arabic',
  'Noto Sans Armenian',
  'Noto Sans Bengali',
  'Noto Sans Devanagari',
  'Noto Sans Ethiopic',
  'Noto Sans Georgian',
  'Noto Sans Gujarati',
  'Noto Sans Gurmukhi',
  'Noto Sans Hebrew',
  'Noto Sans Kannada',
  'Noto Sans Khmer',
  'Noto Sans Lao',
  'Noto Sans Malayalam',
  'Noto Sans Myanmar',
  'Noto Sans Oriya',
  'Noto Sans Sinhala',
  'Noto Sans Tamil',
  'Noto Sans Telugu',
  'Noto Sans Thaana',
  'Noto Sans Thai',
  'Noto Serif Tibetan',
  'Noto Sans SC',
  'Noto Sans KR',
  'Noto Emoji',
];
const FONT_WEIGHT_DIRECTORIES = ['400Regular', '700Bold'];
const MAX_CACHE_AGE = 10;

// `fallback: false` excludes system fonts, so the output is the same on every host.
const PREAMBLE = `
#let data = json(bytes(sys.inputs.data))
#set text(font: json(bytes(sys.inputs.fonts)), fallback: false)
`;

function getFontDirectories(family: string): string[] {
  const packageUrl = import.meta.resolve(`@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`);
  return FONT_WEIGHT_DIRECTORIES.map((directory) => fileURLToPath(new URL(directory, packageUrl)));
}

let compiler: NodeCompiler | undefined;

/**
 * Compiles a Typst `template`, which reads its values from the variable `data`. Values travel as JSON and so are never
 * markup. `exportDocument` selects the format, as in `(compiler, source) => compiler.pdf(source)`.
 */
export function renderTemplate<Output>(
  template: string,
  data: object,
  exportDocument: (compiler: NodeCompiler, source: CompileDocArgs) => Output,
): Output {
  compiler ??= NodeCompiler.create({ fontArgs: [{ fontPaths: FONT_FAMILIES.flatMap(getFontDirectories) }] });
  const inputs = { data: JSON.stringify(data), fonts: JSON.stringify(FONT_FAMILIES) };
  try {
    return exportDocument(compiler, { mainFileContent: PREAMBLE + template, inputs });
  } finally {
    compiler.evictCache(MAX_CACHE_AGE);
  }
}
