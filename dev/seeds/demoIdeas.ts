import { COAST_ROUTE, FLOOR_PLAN, GREENHOUSE, LOGO } from './drawings';
import { ANA, MIA, TOM } from './emailAddresses';
import type { IdeaOutline } from './recordBuilder';

/** The ideas without a project. The converted ones are in DEMO_PROJECTS. */
export const DEMO_IDEAS: IdeaOutline[] = [
  {
    title: 'Greenhouse front',
    content: GREENHOUSE,
    ageInDays: 1,
    categoryName: 'Home',
    emails: [ANA],
  },
  {
    title: 'Client welcome pack',
    content:
      'One page: process, prices, first three steps.\n\nSend it before the first call, so that the call can be about their project.',
    ageInDays: 5,
    categoryName: 'Work',
  },
  {
    title: 'Night train to Vienna',
    content:
      'Book the sleeper before the summer timetable starts. A two-berth cabin includes breakfast.',
    ageInDays: 9,
    categoryName: 'Travel',
  },
  {
    title: 'Repair café',
    content:
      'Ask the library about a room. One Saturday a month, starting with bikes and lamps.',
    ageInDays: 11,
    emails: [TOM],
  },
  {
    title: 'Coffee cart logo',
    content: LOGO,
    ageInDays: 13,
    categoryName: 'Work',
  },
  {
    title: 'Photo book for Mum',
    content:
      'Forty pictures from the old albums, one a page, each with a line from one of us.',
    ageInDays: 16,
    categoryName: 'Gifts',
    emails: [MIA],
  },
  {
    title: 'Essay: the last ferry',
    content:
      'Open with the timetable still pinned to the door. What does an island lose when the evening boat stops?',
    ageInDays: 19,
    categoryName: 'Writing',
  },
  {
    title: 'Coast path in five days',
    content: COAST_ROUTE,
    ageInDays: 23,
    categoryName: 'Travel',
  },
  {
    title: 'Fixed prices for small jobs',
    content:
      'Three packages instead of a day rate. Check last year’s invoices for the sizes that come up most.',
    ageInDays: 27,
    categoryName: 'Work',
  },
  {
    title: 'Sunday batch cooking',
    content:
      'Lentil soup\nRoast vegetables\nTwo loaves\n\nLabel everything with the date.',
    ageInDays: 31,
    categoryName: 'Home',
  },
  {
    title: 'Desks by the window',
    content: FLOOR_PLAN,
    ageInDays: 34,
    categoryName: 'Work',
    emails: [TOM, MIA],
  },
  {
    title: 'Pottery class voucher',
    content: 'The studio by the canal runs a Saturday taster for two.',
    ageInDays: 41,
    categoryName: 'Gifts',
  },
  {
    title: 'Quiet Fridays',
    content:
      'No meetings after eleven. Try it for a month and count what gets finished.',
    ageInDays: 48,
    categoryName: 'Work',
  },
  {
    title: 'Bike rack in the hallway',
    content: 'Two wall hooks, staggered, with a tray underneath for the mud.',
    ageInDays: 55,
    categoryName: 'Home',
  },
  {
    title: 'Learn ten birdsongs',
    content:
      'Start with the ones on the way to the station: robin, wren, blackbird.',
    ageInDays: 63,
  },
  {
    title: 'Lisbon in October',
    content:
      'Stay in Graça, walk everywhere, and keep one day free for Sintra.',
    ageInDays: 72,
    categoryName: 'Travel',
  },
  {
    title: 'Short story: the spare key',
    content:
      'A neighbour has kept the key for twenty years and has used it exactly once.',
    ageInDays: 86,
    categoryName: 'Writing',
  },
  {
    title: 'Draught-proof the front door',
    content:
      'Brush strip along the bottom, a cover for the letterbox and a heavy curtain.',
    ageInDays: 104,
    categoryName: 'Home',
  },
  {
    title: 'Ask for testimonials',
    content:
      'Two questions, sent a week after each handover, while it is still fresh.',
    ageInDays: 131,
    categoryName: 'Work',
  },
  {
    title: 'Swap shelf in the stairwell',
    content:
      'Books, seeds and jars. Anything left after a month goes to the charity shop.',
    ageInDays: 170,
    categoryName: 'Home',
  },
  {
    title: 'Paint the bedroom green',
    content:
      'Try three samples on the north wall and look at them in the evening.',
    ageInDays: 215,
    categoryName: 'Home',
  },
];
