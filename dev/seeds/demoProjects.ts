import { BOOKSHELF } from './drawings';
import { ANA, MIA, TOM } from './emailAddresses';
import type { ProjectOutline } from './recordBuilder';

const GARDEN_PLANNER: ProjectOutline = {
  title: 'Garden planner',
  ageInDays: 0,
  days: [-9, 23],
  emails: [ANA],
  origin: {
    title: 'Garden planner',
    content:
      'Three raised beds along the south fence, herbs by the door.\n\nAsk about reclaimed timber before buying new.',
    ageInDays: 0,
    categoryName: 'Home',
    emails: [ANA],
  },
  milestones: [
    {
      title: 'Prepare',
      days: [-9, 2],
      emails: [ANA],
      tasks: [
        {
          title: 'Measure the plot',
          days: [-9, -8],
          done: true,
          emails: [ANA],
        },
        { title: 'Draw the layout', days: [-7, -5], done: true },
        {
          title: 'Order timber',
          days: [-6, -2],
          emails: [TOM, ANA],
          notes: 'Larch, 12 boards at 2 m.',
        },
        { title: 'Clear the lawn', days: [-1, 2], emails: [MIA] },
      ],
    },
    {
      title: 'Build beds',
      days: [5, 16],
      tasks: [
        { title: 'Assemble frames', days: [5, 9], emails: [TOM] },
        { title: 'Fill with soil', days: [12, 16] },
      ],
    },
  ],
  tasks: [
    { title: 'Buy seeds', days: [null, 1] },
    { title: 'Choose a rain barrel' },
  ],
};

const MOVE_OFFICE: ProjectOutline = {
  title: 'Move office',
  ageInDays: 12,
  days: [-10, 20],
  emails: [TOM, MIA],
  description: 'Six desks and the archive go to the second floor at Mill Yard.',
  milestones: [
    {
      title: 'Paperwork',
      days: [-10, -5],
      emails: [MIA],
      tasks: [
        { title: 'Sign the lease', days: [-10, -9], done: true },
        { title: 'Order broadband', days: [-8, -7], done: true },
        { title: 'Update the insurance', days: [-7, -5], done: true },
      ],
    },
    {
      title: 'Pack',
      days: [-5, 12],
      emails: [TOM],
      tasks: [
        { title: 'Get crates', days: [-5, -4], done: true },
        {
          title: 'Sort the archive',
          days: [-4, -1],
          done: true,
          emails: [MIA],
        },
        { title: 'Sell the old chairs', days: [-3, 0], done: true },
        { title: 'Book the van', days: [0, 1], notes: 'It needs a tail lift.' },
        { title: 'Label desks and screens', days: [8, 12], emails: [TOM] },
      ],
    },
    {
      title: 'Moving week',
      days: [15, 20],
      tasks: [
        { title: 'Set up the network', days: [16, 18], emails: [ANA] },
        { title: 'Return the old keys', days: [22, 23], emails: [MIA] },
      ],
    },
  ],
};

export const DEMO_PROJECTS: ProjectOutline[] = [
  GARDEN_PLANNER,
  MOVE_OFFICE,
  { title: 'Summer fair', ageInDays: 15 },
  {
    title: 'Shelves under the stairs',
    ageInDays: 20,
    days: [7, 35],
    origin: {
      title: 'Shelves under the stairs',
      content: BOOKSHELF,
      ageInDays: 21,
      categoryName: 'Home',
    },
    milestones: [{ title: 'Paint and finish', tasks: [] }],
    tasks: [
      { title: 'Make a cardboard template', days: [7, 8] },
      { title: 'Have the plywood cut', days: [10, 17], emails: [TOM] },
      { title: 'Fit the shelves', days: [24, null] },
    ],
  },
  {
    title: 'New portfolio site',
    ageInDays: 75,
    status: 'done',
    days: [-74, -32],
    origin: {
      title: 'Portfolio with five case studies',
      content:
        'Fewer projects, told properly: the problem, what we tried and what changed.',
      ageInDays: 92,
      categoryName: 'Work',
    },
    tasks: [
      { title: 'Choose the projects', days: [-74, -68], done: true },
      { title: 'Write the case studies', days: [-67, -45], done: true },
      { title: 'Publish', days: [-35, -32], done: true, emails: [ANA] },
    ],
  },
  {
    title: 'Neighbourhood podcast',
    ageInDays: 150,
    status: 'archived',
    days: [-148, -100],
    isOriginDeleted: true,
    origin: {
      title: 'Neighbourhood podcast',
      content:
        'Twenty minutes with one shopkeeper each episode, recorded in the shop.',
      ageInDays: 160,
    },
    tasks: [
      { title: 'Borrow two microphones', days: [-148, -144], done: true },
      { title: 'Record a pilot', days: [-140, -126], emails: [MIA] },
    ],
  },
];
