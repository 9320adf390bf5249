import { splitHeight } from '../domain/heightSplit';

const heights = { availableHeight: 600, listRowHeight: 50 };

describe('splitHeight', () => {
  it('shows a short list below a short chart', () => {
    expect(
      splitHeight({ ...heights, chartHeight: 300, listHeight: 100 }, false),
    ).toEqual({ chartHeight: 300, isListVisible: true, isExpandable: false });
  });

  it('collapses the list below a long chart', () => {
    expect(
      splitHeight({ ...heights, chartHeight: 9000, listHeight: 100 }, false),
    ).toEqual({ chartHeight: 600, isListVisible: false, isExpandable: true });
  });

  it('gives an expanded short list only the height that it needs', () => {
    expect(
      splitHeight({ ...heights, chartHeight: 9000, listHeight: 100 }, true)
        .chartHeight,
    ).toBe(500);
  });

  it('leaves the chart 40% beside an expanded long list', () => {
    expect(
      splitHeight({ ...heights, chartHeight: 9000, listHeight: 9000 }, true)
        .chartHeight,
    ).toBe(240);
  });
});
