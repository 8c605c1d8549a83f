import AddDocument from './AddDocument';

export const documentScreens = { AddDocument };
