import { StyleSheet } from 'react-native';

/** Aligns the checkbox and title of a task with the icon and text of "Add task". */
export const rowLayout = StyleSheet.create({
  row: { flexDirection: 'row' },
  leading: {
    width: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 4,
  },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
});
