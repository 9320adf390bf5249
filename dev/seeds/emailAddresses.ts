export const ANA = 'ana@example.org';
export const TOM = 'tom@example.org';
export const MIA = 'mia@example.org';
