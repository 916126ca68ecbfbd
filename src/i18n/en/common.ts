export const common = {
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  delete: 'Delete',
  loading: 'Loading',
  moreActions: 'Actions for {{name}}',
  noBrowser: 'The browser could not be opened',
  notSaved: 'The change could not be saved. Check your free storage.',
  retry: 'Retry',
  save: 'Save',
};

export const tabs = { Map: 'Map', Tracks: 'Tracks', Areas: 'Offline areas', About: 'About' };

export const trouble = {
  crash: {
    title: 'Something went wrong',
    text: 'Your tracks and downloaded areas are safe. Try again to go back to the map.',
  },
  unreadableData: {
    title: 'Your saved data could not be opened',
    text: 'Nothing has been deleted. Free some storage or restart the phone, then try again.',
  },
  newerData: {
    title: 'Update Vereda to continue',
    text: 'Your tracks and areas were saved by a newer version. They are untouched, and will open once you update.',
  },
};

export const failure = {
  cancelled: 'It was cancelled.',
  unreachable: 'The server could not be reached.',
  timeout: 'The server took too long to answer.',
  stalled: 'The connection stalled.',
  refused: 'The server refused the request. Wait a while before trying again.',
  unavailable: 'The service is down or under maintenance.',
  badAnswer: 'The server sent an answer that Vereda cannot read.',
  notListed: 'The cadastre does not list this municipality for download.',
  foreignLink: 'The download link does not lead to the cadastre, so it was not followed.',
  notZip: 'The cadastre sent a web page or nothing, instead of the zip file.',
  cutOff: 'The file arrived cut off.',
  damaged: 'The cadastre’s data is damaged.',
  noParcelFile: 'The download has no parcel file in it.',
  noParcels: 'The cadastre’s file holds no parcels.',
  unknownCrs: 'The file uses an unknown coordinate system.',
  tooLarge:
    'The file is too large. The limits are 200 MB zipped, 2 GB unpacked and 20 MB for one parcel.',
  notImagery: 'The imagery server sent something that is not a photograph.',
  diskFull: 'There is not enough free storage on this phone.',
  storage: 'The phone’s storage could not be read or written.',
  interrupted: 'The download was interrupted when the app closed.',
  newerDatabase: 'This data was saved by a newer version of Vereda.',
};
