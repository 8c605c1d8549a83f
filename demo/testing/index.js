export { createFakeClock } from './clock.js';
export { createDeviceKey } from './deviceKey.js';
export { createHolder, SAMPLE_VALUES } from './holder.js';
export { createStandIn } from './standIn.js';
