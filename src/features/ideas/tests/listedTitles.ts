import { screen } from '@testing-library/react-native';

const CARD_LABEL_PATTERN = /^(.+), (?:Note|Sketch), /;

/** Returns the titles of the mounted idea cards, in the order of mounting. */
export function getListedTitles() {
  return screen
    .queryAllByRole('button', { name: CARD_LABEL_PATTERN })
    .map(card => CARD_LABEL_PATTERN.exec(card.props.accessibilityLabel)?.[1]);
}
