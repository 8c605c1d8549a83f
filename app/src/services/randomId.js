import { hex } from '@scure/base';
import { randomBytes } from './crypto';

export const randomId = () => hex.encode(randomBytes(16));
