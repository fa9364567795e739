/** Why a message is answered AR. `code` is from HL7 table 0357. */
export class Unreadable extends Error {
  constructor(message, code = 102) {
    super(message);
    this.code = code;
  }
}
