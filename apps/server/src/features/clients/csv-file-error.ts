/** A reason that no row of a file can be imported. */
export class CsvFileError extends Error {
  /** Names the cause and the fix in the user's words. */
  readonly wording: string;

  constructor(wording: string) {
    super(`The CSV file was refused: ${wording}`);
    this.name = 'CsvFileError';
    this.wording = wording;
  }
}
