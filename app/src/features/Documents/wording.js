export const documentTitle = ({ type, issuingCountry }, { t, country }) =>
  [t(`documentTypes.${type}`), country(issuingCountry) ?? issuingCountry]
    .filter(Boolean)
    .join(' · ');
