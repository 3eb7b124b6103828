import type { routeForm as french } from '../fr/routeForm';

export const routeForm: typeof french = {
  name: 'Name',
  namePlaceholder: 'Lake loop, climb to the hut…',
  nameRequired: 'Give this route a name.',
  nameTooLong: 'The name cannot be longer than {{limit}} characters.',
  sport: 'Sport',
  description: 'Description',
  descriptionPlaceholder: 'Parking, water points, tricky sections…',
  descriptionTooLong: 'The description cannot be longer than {{limit}} characters.',
  visibility: 'Visibility',
  visibilityHints: {
    planned: {
      private: 'Nobody else can see this route.',
      link: 'Anyone who gets the link can see this route.',
      public: 'This route appears in Community.',
    },
    recorded: {
      private: 'Nobody else can see this activity.',
      link: 'Anyone who gets the link can see this activity.',
      public: 'This activity appears in Community.',
    },
  },
  privacyTrim: {
    label: 'Hide the start and finish',
    enabled: 'Where you live stays private.',
    disabled: 'Useful if you set off from home.',
    tooShort:
      'This track is too short: with its start and finish hidden, others may see none of it.',
  },
  saveFailed: 'Saving failed. Free up some space on your phone, then try again.',
};
