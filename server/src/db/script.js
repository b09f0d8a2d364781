import { sql } from 'kysely';

// Everything inside which a semicolon does not end a statement, then any other word or sign.
const TOKEN = new RegExp(
  [
    /(?<comment>--[^\r\n]*|\/\*)/,
    /(?<![\w$])e'[^'\\]*(?:(?:\\.|'')[^'\\]*)*'/,
    /'[^']*'/,
    /"[^"]*"/,
    /(?<![\w$])(?<tag>\$(?:[a-z_]\w*)?\$).*?\k<tag>/,
    /\w+|\S/,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'gis',
);

// The whole file is already one transaction, so its own markers have nothing to add.
const TRANSACTION_MARKER = /^(begin|start\s+transaction|commit|end)\b/i;
const UNSUPPORTED = [
  [
    /^(rollback(?!\s+(work\s+|transaction\s+)?to\b)|abort|prepare\s+transaction)\b/i,
    'the file must run as one transaction',
  ],
  [/^copy\b.*\bfrom\s+stdin\b/is, 'COPY FROM STDIN needs psql; use INSERT statements'],
  [/^\\/, 'backslash commands need psql'],
];

function endOfBlockComment(text, position) {
  const marks = /\/\*|\*\//g;
  marks.lastIndex = position;
  for (let depth = 1; depth > 0;) {
    const mark = marks.exec(text);
    if (!mark) throw failureAt(text, position, 'this comment is never closed');
    depth += mark[0] === '/*' ? 1 : -1;
  }
  return marks.lastIndex;
}

function* splitStatements(text) {
  const tokens = new RegExp(TOKEN);
  let start;
  for (let token = tokens.exec(text); token; token = tokens.exec(text)) {
    if (token[0] === '/*') tokens.lastIndex = endOfBlockComment(text, tokens.lastIndex);
    if (token.groups.comment) continue;
    if (token[0] !== ';') start ??= token.index;
    else if (start !== undefined) {
      yield { start, statement: text.slice(start, token.index) };
      start = undefined;
    }
  }
  if (start !== undefined) yield { start, statement: text.slice(start) };
}

function failureAt(text, position, message, detail) {
  const line = text.slice(0, position).split('\n').length;
  return Object.assign(new Error(`Line ${line}: ${message}`), { detail });
}

/**
 * Runs SQL text inside `trx` and gives the number of statements. They run one by one, so that a
 * failure can name its line and a COMMIT in the text cannot save half of it.
 */
export async function runScript(trx, text) {
  let count = 0;
  for (const { start, statement } of splitStatements(text)) {
    if (TRANSACTION_MARKER.test(statement)) continue;
    const refusal = UNSUPPORTED.find(([pattern]) => pattern.test(statement));
    if (refusal) throw failureAt(text, start, refusal[1]);
    try {
      await sql.raw(statement).execute(trx);
    } catch (error) {
      throw failureAt(text, start + Number(error.position ?? 0), error.message, error.detail);
    }
    count += 1;
  }
  return count;
}
