import { ImportError } from '../../errors.js';
import { MAX_LISTED } from '../limits.js';

/** The cells of one file that cannot be read. They are told together, so that one round mends them all. */
export class Problems {
  count = 0;
  #lines = [];

  add(sheetName, where, what) {
    this.count += 1;
    if (this.count > MAX_LISTED) return;
    this.#lines.push(`  ${sheetName ? `sheet "${sheetName}", ` : ''}${where}: ${what}`);
  }

  toError(fileName) {
    const cells = this.count === 1 ? '1 cell' : `${this.count.toLocaleString('en-IN')} cells`;
    const which = this.count > MAX_LISTED ? `. The first ${MAX_LISTED}:` : ':';
    return new ImportError(
      [`${fileName} has ${cells} that cannot be read${which}`, ...this.#lines].join('\n'),
    );
  }
}
