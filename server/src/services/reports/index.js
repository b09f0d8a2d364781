import { REPORTS } from '../../../../common/reports/reports.js';
import { ApiError } from '../../errors.js';
import { answerExport, answerPage } from '../books/answer.js';
import { readListing } from '../books/listing.js';

// Each declared report has its SQL in a file of this folder, billRegister.js for bill-register, which exports:
//   view(request)        its view (engine/view.js)
//   drill(request, key)  the view behind a summary line, or nothing for a malformed key
//   among                the condition for the records that it is about, if not all those of its types
const QUERIES = {};
for (const name of Object.keys(REPORTS)) {
  const fileName = name.replace(/-(\w)/g, (dashed, letter) => letter.toUpperCase());
  QUERIES[name] = await import(`./${fileName}.js`);
}

export async function readReport(name, input) {
  const { drill } = input.query;
  const report = QUERIES[name];
  const request = readListing(name, input);
  const view = await (drill === undefined ? report.view(request) : report.drill(request, drill));
  if (!view) throw new ApiError('invalid_request', `drill is not the key of a line of the ${name} report`);
  return request.isExport ? answerExport(request, view) : answerPage(request, view, { among: report.among });
}
