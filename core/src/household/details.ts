import { edit, householdOf, logActivity, type Command, type EditedValues } from '../model';

export const editHouseholdDetails =
  (values: EditedValues<'household'>): Command =>
  (context) => {
    const changes = edit('household', householdOf(context.view), values);
    return changes.length > 0 ? [...changes, logActivity(context, 'household.edited')] : [];
  };

export const renameMyself =
  (displayName: string): Command =>
  ({ view }) => {
    const me = view.get('person', view.meId);
    return me ? edit('person', me, { displayName }) : [];
  };
