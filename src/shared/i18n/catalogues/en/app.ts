export const app = {
  tabs: {
    ideas: 'Ideas',
    projects: 'Projects',
    settings: 'Settings',
  },
  openError: {
    title: 'Could not open your data',
    message:
      'Nothing has been deleted. Check that your phone has free space, then try again.',
  },
  newerDatabase: {
    title: 'Update Jotline',
    message:
      'Your data was saved by a newer version of Jotline. It is untouched and will open once you update the app.',
  },
  renderError: {
    title: 'Something went wrong',
    message: 'Everything you saved is still on this phone.',
  },
  drafts: {
    title: 'Pick up where you left off?',
    message: 'Jotline closed before this was saved, and kept a draft.',
    untitled: 'Untitled',
    continue: 'Continue draft',
    discard: 'Discard draft',
    later: 'Decide later',
    kinds: {
      note: 'Note',
      sketch: 'Sketch',
      category: 'Category',
      project: 'Project',
      milestone: 'Milestone',
      task: 'Task',
    },
  },
} as const;
