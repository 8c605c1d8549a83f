// A browser cannot attest its key and a specimen has nobody's face, so the demo lowers both checks.
// A real site leaves these two options out.
const DEMO_WAIVERS = { acceptUnattested: true, requireFaceMatch: false };

export const RENT_A_CAR = { name: 'Rent-a-Car', domain: 'rent-a-car.example', verified: true };

/** What each of the page's buttons asks the wallet for. */
export const OFFERS = {
  login: { mode: 'login_only', purpose: 'To log you in' },
  name: {
    mode: 'disclose',
    purpose: 'To put your name on a booking',
    requestedFields: ['name'],
    ...DEMO_WAIVERS,
  },
  rental: {
    mode: 'disclose',
    purpose: 'To prepare your rental agreement',
    requestedFields: ['name', 'ageOver25'],
    optionalFields: ['email'],
    ...DEMO_WAIVERS,
  },
};
