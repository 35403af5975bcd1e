export const settings = {
  units: 'Units',
  unitSystem: 'Unit system',
  unitSystems: { metric: 'Metric', imperial: 'Imperial' },
  areaUnit: 'Area unit',
  lengthUnit: 'Length unit',
  display: 'Units and map',
  mapStyle: 'Default map style',
  subscription: 'Subscription',
  plans: { free: 'Free plan', trial: 'Premium trial', active: 'Premium', expired: 'Premium expired' },
  freeUsage: '%{count} of %{limit} free measurements used',
  overLimitUsage: 'All %{count} measurements stay available. Saving more needs Premium.',
  validUntil: '%{product} plan, until %{date}',
  lastChecked: 'Checked with the app store: %{date}',
  upgrade: 'Get Premium',
  permissions: 'Permissions',
  locationPermission: 'Location',
  locationAccess: {
    undetermined: 'Not asked yet',
    denied: 'Not allowed',
    approximate: 'Approximate only',
    servicesOff: 'Services off',
    granted: 'Allowed',
  },
  photoPermission: 'Photos',
  photoAccess: {
    undetermined: 'Not asked yet',
    denied: 'Not allowed',
    limited: 'Selected photos',
    granted: 'Allowed',
  },
  version: 'Plotpace %{version}',
  privacy: 'No account. Your measurements stay on this phone until you export them.',
};

export const units = {
  symbols: {
    m2: 'm²',
    ha: 'ha',
    km2: 'km²',
    ft2: 'ft²',
    acre: 'acre',
    mi2: 'mi²',
    m: 'm',
    km: 'km',
    ft: 'ft',
    mi: 'mi',
  },
};

export const startup = {
  loadFailedTitle: 'Your measurements could not be opened',
  loadFailedBody:
    'Nothing was changed or deleted. Check that the phone has free space, then try again. (%{cause})',
  newerDataTitle: 'Update Plotpace to continue',
  newerDataBody: 'Your measurements were saved by a newer version. They are safe and unchanged.',
  crashTitle: 'Something went wrong',
  crashBody: 'Your measurements and your current walk are safe. (%{cause})',
};
