// The content of test/fixtures/releases/1.0.0. It uses no builder, so that a
// change in the app cannot change what is expected.

export const FILE_CONTENTS = {
  'key-file': 'license-file: signed\n',
  'contract-file': 'Vertrag über 5 Plätze\n',
  'invoice-file': '%PDF-1.4 invoice\n',
  'icon-file': 'icon pixels\n',
};

/** Only a revision refers to this file. */
export const REVISION_FILE_CONTENTS = { 'receipt-file': 'receipt\n' };

export const CATEGORIES = [
  { id: 'design', name: 'Design', colorHex: '#9D97E9', sortIndex: 0 },
  { id: 'tools', name: '开发工具', colorHex: '#32C4DE', sortIndex: 1 },
];

export const COMPLETE_LICENSE = {
  id: 'complete',
  name: 'Größe Studio 🎨',
  vendor: 'Nordlys, "Labs" AS',
  version: '4.10',
  categoryId: 'design',
  iconAssetId: 'icon-file',
  purchaseDate: '2026-01-31',
  price: '1299.50',
  currency: 'EUR',
  licenseType: 'subscription',
  billingPeriod: 'monthly',
  expiryDate: '2027-02-28',
  autoRenews: true,
  renewalAnchorDay: 31,
  updateMode: 'untilDate',
  updatesUntil: '2028-02-29',
  licenseeName: 'Çağla Öztürk',
  licenseeEmail: 'cagla@example.com',
  orderNumber: '000451',
  websiteUrl: 'https://example.com/studio?a=1&b=2',
  notes: 'Первая строка\nC:\\new\ttab',
  keys: [
    {
      id: 'key-1',
      label: 'Desktop',
      keyValue: 'ABCD-1234',
      file: {
        assetId: 'key-file',
        title: 'License file',
        fileName: 'studio.lic',
        mimeType: 'application/octet-stream',
        sizeBytes: 21,
      },
    },
    { id: 'key-2', label: null, keyValue: '000123', file: null },
    { id: 'key-3', label: 'Server', keyValue: '--BEGIN--\nA""B', file: null },
    { id: 'key-4', label: null, keyValue: "=1+'2'", file: null },
  ],
  customFields: [
    { id: 'field-1', label: 'Team', type: 'text', value: '设计', file: null },
    {
      id: 'field-2',
      label: 'Rate',
      type: 'number',
      value: '-0.50',
      file: null,
    },
    {
      id: 'field-3',
      label: 'Audit',
      type: 'date',
      value: '2027-06-01',
      file: null,
    },
    {
      id: 'field-4',
      label: 'Portal',
      type: 'url',
      value: 'https://example.com/portal',
      file: null,
    },
    {
      id: 'field-5',
      label: 'Contract',
      type: 'attachment',
      value: null,
      file: {
        assetId: 'contract-file',
        title: 'Vertrag',
        fileName: 'Vertrag.txt',
        mimeType: 'text/plain',
        sizeBytes: 24,
      },
    },
    { id: 'field-6', label: 'Empty', type: 'text', value: null, file: null },
  ],
  attachments: [
    {
      assetId: 'invoice-file',
      title: 'Invoice',
      fileName: 'invoice 2026.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 17,
    },
  ],
  createdAt: '2026-01-31T10:20:30.456Z',
};

export const MINIMAL_LICENSE = {
  id: 'minimal',
  name: 'Minimal',
  vendor: null,
  version: null,
  categoryId: null,
  iconAssetId: null,
  purchaseDate: null,
  price: null,
  currency: null,
  licenseType: 'oneTime',
  billingPeriod: null,
  expiryDate: null,
  autoRenews: false,
  renewalAnchorDay: null,
  updateMode: 'none',
  updatesUntil: null,
  licenseeName: null,
  licenseeEmail: null,
  orderNumber: null,
  websiteUrl: null,
  notes: null,
  keys: [],
  customFields: [],
  attachments: [],
  createdAt: '2026-02-01T00:00:00.000Z',
};

export const YEARLY_LICENSE = {
  ...MINIMAL_LICENSE,
  id: 'yearly',
  name: 'Yearly',
  categoryId: 'tools',
  price: '6000',
  currency: 'JPY',
  licenseType: 'subscription',
  billingPeriod: 'yearly',
  expiryDate: '2027-01-20',
  updateMode: 'lifetime',
};

export const DELETED_LICENSE = {
  ...MINIMAL_LICENSE,
  id: 'deleted',
  name: 'Deleted',
  attachments: [
    {
      assetId: 'receipt-file',
      title: 'Receipt',
      fileName: 'receipt.txt',
      mimeType: 'text/plain',
      sizeBytes: 8,
    },
  ],
};

export const LIBRARY = {
  license: [COMPLETE_LICENSE, MINIMAL_LICENSE, YEARLY_LICENSE],
  category: CATEGORIES,
  licenseAccess: [{ id: 'complete', lastOpenedAt: '2027-01-10T08:05:00.000Z' }],
};
