import { traceCircle, traceRectangle, type Shape } from './handDrawing';

const BLACK = '#0F172A';
const BLUE = '#2563EB';
const GREEN = '#16A34A';
const ORANGE = '#EA580C';
const RED = '#DC2626';
const PURPLE = '#9333EA';

function traceSeedling(x: number, y: number): Shape[] {
  const traceLeaf = (direction: number) =>
    [
      [0, 0],
      [3, 10],
      [9, 17],
      [19, 20],
      [18, 12],
      [13, 5],
      [7, 2],
      [3, 1],
      [0, 0],
    ]
      .map(([dx = 0, dy = 0]) => `${x + direction * dx},${y - dy}`)
      .join(' ');
  return [
    [GREEN, `${x},${y + 42} ${x},${y}`],
    [GREEN, traceLeaf(-1)],
    [GREEN, traceLeaf(1)],
  ];
}

export const GREENHOUSE: Shape[] = [
  [BLACK, '48,252 184,140 322,254'],
  [BLACK, '76,234 77,382 298,381 297,232'],
  [BLACK, '161,381 162,293 216,292 217,381'],
  [BLUE, traceRectangle(98, 258, 42, 43)],
  [BLUE, traceRectangle(237, 258, 42, 43)],
  ...traceSeedling(106, 337),
  ...traceSeedling(262, 339),
  [GREEN, '26,398 190,403 356,396'],
  [ORANGE, traceCircle(318, 146, 20)],
  [ORANGE, '287,117 294,124'],
  [ORANGE, '317,104 317,113'],
  [ORANGE, '346,115 340,123'],
  [ORANGE, '353,143 363,143'],
];

export const BOOKSHELF: Shape[] = [
  [BLACK, '50,410 52,120 340,404 48,410'],
  [BLACK, '54,330 258,328'],
  [BLACK, '54,245 172,243'],
  [BLUE, traceRectangle(68, 352, 18, 52)],
  [RED, traceRectangle(94, 344, 20, 60)],
  [PURPLE, traceRectangle(122, 356, 16, 48)],
  [ORANGE, '150,402 172,350 188,357 166,405 150,402'],
  [GREEN, traceRectangle(70, 274, 18, 50)],
  [BLUE, traceRectangle(96, 282, 20, 42)],
  [ORANGE, traceCircle(160, 306, 18)],
  [BLACK, traceRectangle(212, 366, 58, 38), 2],
  ...traceSeedling(82, 198),
];

export const LOGO: Shape[] = [
  [
    BLACK,
    '100,230 108,310 130,345 165,356 205,356 240,345 260,310 268,230',
    10,
  ],
  [BLACK, '98,230 270,230', 10],
  [BLACK, '268,250 295,248 312,262 314,284 300,303 262,310', 10],
  [
    ORANGE,
    '150,200 143,186 142,174 148,162 155,151 157,139 154,129 151,123 148,118',
  ],
  [
    ORANGE,
    '215,200 208,186 207,174 213,162 220,151 222,139 219,129 216,123 213,118',
  ],
  [RED, traceCircle(184, 290, 24)],
  [BLUE, '70,388 300,386'],
];

export const FLOOR_PLAN: Shape[] = [
  [BLACK, '150,420 50,420 50,110 340,110'],
  [BLACK, '340,108 340,420 215,420'],
  [BLACK, '150,420 196,378', 2],
  [BLUE, traceRectangle(72, 132, 104, 50)],
  [BLUE, traceRectangle(212, 132, 104, 50)],
  [PURPLE, traceCircle(124, 208, 14), 2],
  [PURPLE, traceCircle(264, 208, 14), 2],
  [ORANGE, traceCircle(256, 325, 44)],
  [RED, traceRectangle(68, 272, 40, 110)],
  [GREEN, traceCircle(316, 396, 11)],
];

export const COAST_ROUTE: Shape[] = [
  [BLACK, '36,250 104,140 148,206 196,116 282,244'],
  [BLACK, '174,156 192,170 204,154 222,160', 2],
  [ORANGE, traceCircle(316, 132, 22)],
  [
    RED,
    '60,372 84,338 120,320 160,322 196,336 232,336 264,318 290,296 322,286',
  ],
  [RED, '322,286 322,232 356,246 323,260'],
  [
    BLUE,
    '130,400 145,390 160,388 175,398 190,406 205,403 220,392 235,388 250,396 265,405 280,403 295,393 310,388 325,394 340,402',
  ],
  [GREEN, traceCircle(54, 384, 11)],
];
