export const xor = (a, b) => a.map((byte, index) => byte ^ b[index]);
