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

// Enough for a COPY that names every column, without holding all of a huge INSERT.
const TOKENS_KEPT = 4000;

// These are matched against a statement's words: its first tokens, without comments, with a space between them.
const TRANSACTION_CONTROL = /^(begin|start|commit|end)\b/i;
const MODE =
  'isolation level (serializable|repeatable read|read (un)?committed)|read (write|only)|(not )?deferrable';
const BEGIN = new RegExp(`^(begin( work| transaction)?|start transaction)(( ,)? (${MODE}))*$`, 'i');
const COMMIT = /^(commit|end)( work| transaction)?( and( no)? chain)?$/i;
const UNSUPPORTED = [
  [
    /^(rollback(?!( work| transaction)? to\b)|abort|prepare transaction)\b/i,
    'the file must run as one transaction',
  ],
  [/^copy .* from stdin\b/is, 'COPY FROM STDIN needs psql; use INSERT statements'],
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
  const pattern = new RegExp(TOKEN);
  let start;
  let tokens = [];
  const statementUpTo = (end) => ({ start, statement: text.slice(start, end), words: tokens.join(' ') });
  for (let token = pattern.exec(text); token; token = pattern.exec(text)) {
    if (token[0] === '/*') pattern.lastIndex = endOfBlockComment(text, pattern.lastIndex);
    if (token.groups.comment) continue;
    if (token[0] !== ';') {
      if (tokens.length === 0) start = token.index;
      if (tokens.length < TOKENS_KEPT) tokens.push(token[0]);
    } else if (tokens.length > 0) {
      yield statementUpTo(token.index);
      tokens = [];
    }
  }
  if (tokens.length > 0) yield statementUpTo(text.length);
}

function failureAt(text, position, message, cause) {
  const line = text.slice(0, position).split(/\r\n?|\n/).length;
  return Object.assign(new Error(`Line ${line}: ${message}`, { cause }), { detail: cause?.detail });
}

/** The statements to run. The whole file is one transaction, so its own BEGIN and COMMIT are left out. */
function* statementsToRun(text) {
  let uncommittedBegin;
  for (const { start, statement, words } of splitStatements(text)) {
    const refusal = UNSUPPORTED.find(([pattern]) => pattern.test(words));
    if (refusal) throw failureAt(text, start, refusal[1]);
    if (BEGIN.test(words)) {
      uncommittedBegin ??= start;
    } else if (COMMIT.test(words)) {
      uncommittedBegin = undefined;
    } else if (TRANSACTION_CONTROL.test(words)) {
      const keyword = words.split(' ', 1)[0].toUpperCase();
      throw failureAt(text, start, `syntax error after ${keyword}, which may lack its semicolon`);
    } else {
      yield { start, statement };
    }
  }
  if (uncommittedBegin !== undefined) {
    throw failureAt(text, uncommittedBegin, 'this BEGIN has no COMMIT, so the file may have been cut short');
  }
}

/**
 * Runs SQL text inside `trx` and gives the number of statements. They run one by one, so that a
 * failure can name its line and a COMMIT in the text cannot save half of it.
 */
export async function runScript(trx, text) {
  let count = 0;
  for (const { start, statement } of statementsToRun(text)) {
    try {
      await sql.raw(statement).execute(trx);
    } catch (error) {
      throw failureAt(text, start + Number(error.position ?? 0), error.message, error);
    }
    count += 1;
  }
  return count;
}
