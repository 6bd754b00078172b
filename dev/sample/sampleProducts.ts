export const SAMPLE_CATEGORY_NAMES = [
  'Design',
  'Dev Tools',
  'Audio',
  'Utilities',
  'Office',
];

/** Fictional: name, vendor and category index. The order matches the icons. */
export const SAMPLE_PRODUCTS: [string, string, number][] = [
  ['Photo Editor', 'Lumen & Vale', 0],
  ['Brushwork', 'Northlight Software', 0],
  ['Querybox', 'Tabula Labs', 1],
  ['Scribe', 'Inkwell Apps', 4],
  ['Diskwise', 'Platter GmbH', 3],
  ['Mixdeck Pro', 'Faderhaus', 2],
  ['Tunnelbay', 'Portside Systems', 1],
  ['Codepilot', 'Bracket Works', 1],
  ['Wavecut', 'Reelhouse', 2],
  ['Fontdrawer', 'Kerning Club', 0],
  ['Snapgrid', 'Tilde Tools', 3],
  ['Clipstack', 'Tilde Tools', 3],
  ['Vaultwatch', 'Bastion Nord AB', 3],
  ['Tonspur', 'Faderhaus', 2],
  ['Shellport', 'Bracket Works', 1],
  ['Polyforge', 'Vertex Atelier', 0],
  ['Postlane', 'Inkwell Apps', 4],
  ['Huebook', 'Northlight Software', 0],
  ['Skyvault Backup', 'Platter GmbH', 3],
  ['Dayplanner', 'Almanac Co.', 4],
  ['Ledgerline', 'Almanac Co.', 4],
  ['Quicklaunch', 'Tilde Tools', 3],
  ['Voicebooth', 'Reelhouse', 2],
  ['Routefinder', 'Portside Systems', 1],
];

export const SAMPLE_EDITIONS = ['', ' Team', ' Studio', ' Server', ' Lite'];
