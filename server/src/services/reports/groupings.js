export { byMonth } from '../books/periods.js';
