/** One message per reason for which a command refuses or fails. */
export const failures = {
  unexpected: 'Something went wrong: %{cause}',
  storage: 'Could not save to this phone, so nothing was changed: %{cause}',
  notFound: 'That item no longer exists',
  undoExpired: 'This can no longer be undone because something else has changed',
  draftExists: 'Save or discard your unsaved measurement first',

  nameRequired: 'Enter a name',
  textTooLong: 'Use at most %{maxLength} characters. This has %{length}.',
  invalidColor: 'Enter a color code such as #3B82F6',
  groupNameTaken: 'Another group already has this name',
  defaultGroupRequired: 'The default group cannot be deleted',

  tooFewPoints: 'This shape needs more points',
  tooManyPoints: 'A measurement holds at most 20,000 points',
  tooLarge: 'An area can be at most 2,000 km across',
  noArea: 'These points enclose no area',
  selfIntersection: 'Boundary crosses itself',
  holeOutsideBoundary: 'A cutout lies outside the area',

  areasDoNotTouch: 'Areas do not touch',
  trimLeavesNothing: 'Trimming would leave nothing',
  areasDoNotOverlap: 'Areas do not overlap',
  lineDoesNotCross: 'The line must cross the area twice',
  invalidResult: 'The result would not be a valid shape',

  locationUnavailable: 'Plotpace cannot use your precise location',
  noRecentFix: 'No accurate GPS position in the last 5 seconds. Wait under open sky and try again.',
  trackingFailed: 'Could not start GPS recording: %{cause}',
  walkTooShort:
    'This needs at least %{minPointCount} points and has %{pointCount}. Walk a little farther; nothing is lost.',

  searchNeedsConnection: 'Search needs a connection',
  searchNeedsLocation: 'This phone searches for places only when Plotpace may use your location',
  latitudeOutOfRange: 'Latitude must be between -90 and 90, and comes first',
  longitudeOutOfRange: 'Longitude must be between -180 and 180',

  photosFailed: 'Could not add the photos: %{cause}',
  exportWriteFailed: 'Could not write the file: %{cause}',
  exportShareFailed: 'Could not open the share sheet: %{cause}',

  storeUnreachable: 'The app store cannot be reached. Your plan has not changed.',
  purchaseCanceled: 'Purchase canceled. You were not charged.',
  purchaseRefused: 'The app store refused the request. Check your account and payment method.',
  purchasePending: 'The app store has not confirmed the purchase yet. Premium starts when it does.',
  nothingToRestore: 'The app store has no active subscription for your account',
};
