export { UpdateNotice } from './UpdateNotice';
export { UpdateRows } from './UpdateRows';
