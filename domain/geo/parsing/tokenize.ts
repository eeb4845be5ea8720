export interface Token {
  kind:
    | 'number' // may be signed; the decimal mark is "."
    | 'ambiguous-number' // "48,5,2"
    | 'word'
    | 'mark' // ° ' " and the ":" or "-" that joins the parts of an angle
    | 'separator'
    | 'dash' // a hyphen that can be a separator
    | 'unknown';
  /** Lower case. */
  text: string;
}

const DEGREE_MARK_PATTERN = /[º˚⁰*]/g;
const MINUTE_MARK_PATTERN = /[′‘’´`ʹʼ]/g;
const SECOND_MARK_PATTERN = /[″“”„ʺ]|''/g;
/** A quote that does not follow a digit cannot be a mark, so it opens a quotation. */
const QUOTATION_PATTERN = /(^|\D)(["'])(.*?)\2/g;
/** Nautical charts put the mark before the fraction: 51'.504. */
const MARK_BEFORE_FRACTION_PATTERN = /(\d)([°'"])(\.\d+)/g;
const DATUM_PATTERN = /wgs[ -]?84/g;
/** Digits with their inner marks, a word with its abbreviation period, or any other character. */
const LEXEME_PATTERN = /[-+:]?\.?\d+(?:[.,]\d+)*|[a-z]+(?:\.(?!\d))?|\S/gu;
const DECIMAL_PATTERN = /^[-+]?\d*\.?\d+$/;

const IGNORED_LEXEMES = new Set([
  ...'()[]{}<>«»:=📍📌',
  ...['coordinates', 'coords', 'gps', 'loc', 'location', 'position', 'dd', 'dms', 'utm', 'zone'],
]);
const SEPARATORS = new Set([',', ';', '/', '|', '~', '&', 'and']);
const TRAILING_PUNCTUATION = new Set([...SEPARATORS, '.', '!', '?', '…', '。']);
const MARKS = new Set(['°', "'", '"']);

/** Rewrites the decimal commas of `digitRun` as periods. Returns null if they are ambiguous. */
function resolveDecimalCommas(digitRun: string): string | null {
  const isEastingAndNorthing = /^\d{6,},\d{5,}$/.test(digitRun);
  if (digitRun.includes('.') || isEastingAndNorthing) return digitRun;
  if (digitRun.indexOf(',') === digitRun.lastIndexOf(',')) return digitRun.replace(',', '.');

  // In "48,8584,2,2945" the fractions are too long to be minutes.
  const isDecimalPair = /^[-+]?\d+,\d{3,},\d+,\d{3,}$/.test(digitRun);
  return isDecimalPair ? digitRun.replace(/(\d+),(\d+)/g, '$1.$2') : null;
}

function tokenizeDigitRun(digitRun: string): Token[] {
  const resolvedText = resolveDecimalCommas(digitRun);
  if (resolvedText === null) return [{ kind: 'ambiguous-number', text: digitRun }];

  return resolvedText.split(/(,)/).map((text) => {
    if (text === ',') return { kind: 'separator', text };
    return { kind: DECIMAL_PATTERN.test(text) ? 'number' : 'unknown', text };
  });
}

function tokenizeNumericLexeme(lexeme: string, precedingText: string): Token[] {
  const isJoined = /^[-:]/.test(lexeme) && /\d$/.test(precedingText);
  if (!isJoined) return tokenizeDigitRun(lexeme.replace(':', ''));

  // "48:51:30" and "48-51-30" are one angle, but a fraction ends the first angle of "48.85-2.29".
  const isDash = lexeme.startsWith('-') && /\.\d+$/.test(precedingText);
  const delimiter: Token = isDash ? { kind: 'dash', text: '-' } : { kind: 'mark', text: ':' };
  return [delimiter, ...tokenizeDigitRun(lexeme.slice(1))];
}

function tokenizeOtherLexeme(lexeme: string, previousToken: Token | undefined): Token[] {
  const isWord = /^[a-z]/.test(lexeme);
  const text = isWord ? lexeme.replace('.', '') : lexeme;
  if (IGNORED_LEXEMES.has(text)) return [];
  if (SEPARATORS.has(text)) return [{ kind: 'separator', text }];
  if (text === '-') return [{ kind: 'dash', text }];
  if (MARKS.has(text)) return previousToken?.kind === 'number' ? [{ kind: 'mark', text }] : [];
  return [{ kind: isWord ? 'word' : 'unknown', text }];
}

function normalizeMarks(text: string): string {
  return text
    .replace(DEGREE_MARK_PATTERN, '°')
    .replace(MINUTE_MARK_PATTERN, "'")
    .replace(SECOND_MARK_PATTERN, '"')
    .replace(QUOTATION_PATTERN, '$1 $3 ')
    .replace(MARK_BEFORE_FRACTION_PATTERN, '$1$3$2');
}

/** In "48d51m30s 2d17m40s" the letter s marks seconds, since both angles cannot be south. */
function normalizeSecondLetters(text: string): string {
  const pattern = /(\d ?m ?[\d.,]+ ?)s(?!ec|outh)/g;
  return text.match(pattern)?.length === 2 ? text.replace(pattern, '$1"') : text;
}

/** Splits the output of `normalizeNumericText`, dropping brackets, quotes and filler words. */
export function tokenizeText(normalizedText: string): Token[] {
  const lowerCaseText = normalizedText.toLowerCase().replace(DATUM_PATTERN, ' ');
  const text = normalizeSecondLetters(normalizeMarks(lowerCaseText));

  const tokens: Token[] = [];
  for (const match of text.matchAll(LEXEME_PATTERN)) {
    const [lexeme] = match;
    const lexemeTokens = /\d/.test(lexeme)
      ? tokenizeNumericLexeme(lexeme, text.slice(0, match.index))
      : tokenizeOtherLexeme(lexeme, tokens.at(-1));
    tokens.push(...lexemeTokens);
  }
  while (TRAILING_PUNCTUATION.has(tokens.at(-1)?.text ?? '')) tokens.pop();
  return tokens;
}
