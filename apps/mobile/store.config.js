// The App Store listing, for `eas metadata:push`.
const privacyPolicyUrl = process.env.PRIVACY_URL;
if (!privacyPolicyUrl) throw new Error('Set PRIVACY_URL to the address of your privacy notice.');

module.exports = {
  configVersion: 0,
  apple: {
    info: {
      'en-US': { title: 'Kickstand', subtitle: 'Book and follow your service', privacyPolicyUrl },
      'pt-BR': { title: 'Kickstand', subtitle: 'Agende e acompanhe a revisão', privacyPolicyUrl },
    },
  },
};
