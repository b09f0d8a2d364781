/** The values for a sheet's blank or absent fields. An answer to a question overrules `--set`. */
export const setValuesOf = (sheet) => ({ ...sheet.givenValues, ...sheet.answeredValues });
