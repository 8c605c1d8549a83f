const ADD_DOCUMENT = { name: 'addDocument', route: 'AddDocument' };

/** The screen that can make an unavailable field available, if there is one. */
export const remedyFor = (reason) =>
  ({
    no_document: ADD_DOCUMENT,
    wrong_document_type: ADD_DOCUMENT,
    document_expired: ADD_DOCUMENT,
    not_in_document: ADD_DOCUMENT,
    chip_not_verified: { name: 'scanAgain', route: 'AddDocument' },
  })[reason];
