import { isCancel, select, text } from '@clack/prompts';
import { formatNumber } from '../../../common/format.js';
import { refuseToGuess } from '../import/errors.js';
import { clearStatus, printable, showStatus } from './output.js';

const LATER = Symbol('later');
const STEPS = {
  opening: 'Opening the file',
  reading: 'Reading rows',
  comparing: 'Comparing with the books',
  writing: 'Writing records',
};

export const isTerminal = () => Boolean(process.stdin.isTTY && process.stdout.isTTY);

async function answerTo(prompt, settings) {
  clearStatus();
  const answer = await prompt(settings);
  if (!isCancel(answer)) return answer;
  // A prompt takes Ctrl-C as a key, so a server that is asking would not otherwise hear of it.
  process.emit('SIGINT');
  throw new Error('Stopped without an answer. Nothing was imported.');
}

export const askForText = (message, validate) => answerTo(text, { message: printable(message), validate });

/** @type {import('../import/errors.js').Ask} */
async function ask(question) {
  if (!isTerminal()) return refuseToGuess(question);
  const options = question.choices.map(({ value, label, hint }) => ({
    value,
    label: printable(hint ? `${label} (${hint})` : label),
  }));
  if (!question.isOptional) options.push({ value: LATER, label: 'Decide later, and leave this file out' });
  const answer = await answerTo(select, { message: printable(question.message), options });
  return answer === LATER ? refuseToGuess(question) : answer;
}

function onProgress({ step, done, total }) {
  showStatus(total ? `${STEPS[step]}: ${formatNumber(done)} of ${formatNumber(total)}` : STEPS[step]);
}

/** How the importer talks to whoever ran the command. */
export const terminal = { ask, onProgress };
