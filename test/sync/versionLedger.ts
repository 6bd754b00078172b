import { queryDatabase } from '../support/builders';

async function readVersion(device, licenseId) {
  const [row] = await queryDatabase(
    device.services,
    `SELECT versionId, updatedAt, payload FROM records
     WHERE type = 'license' AND id = ?`,
    [licenseId],
  );
  return row;
}

/**
 * The true history of every license: which version the user saw when saving
 * each other one. It never reads the protocol's own ancestor lists.
 */
export function createVersionLedger() {
  const versions = new Map();
  const replacedIds = new Set();
  /** By device name and revision id. */
  const reports = new Map();
  const cloudVersionIds = new Map();
  const violations = [];

  function isDescendant(versionId, ancestorId) {
    const parentId = versions.get(versionId)?.parentId;
    return (
      versionId === ancestorId ||
      (parentId !== undefined && isDescendant(parentId, ancestorId))
    );
  }

  /** Two devices saved the same content, so the loser's content lives on. */
  function hasConcurrentCopy(version) {
    return [...versions.values()].some(
      other =>
        other.payload === version.payload &&
        other.updatedAt >= version.updatedAt &&
        !isDescendant(other.versionId, version.versionId),
    );
  }

  function isAccountedFor(versionId) {
    const version = versions.get(versionId);
    return (
      !version?.payload ||
      replacedIds.has(versionId) ||
      [...reports.values()].some(report => report.versionId === versionId) ||
      hasConcurrentCopy(version)
    );
  }

  return {
    violations,

    async recordSave(device, licenseId, save) {
      const parent = await readVersion(device, licenseId);
      await save();
      const version = await readVersion(device, licenseId);
      if (version && version.versionId !== parent?.versionId) {
        const parentId = parent?.versionId;
        versions.set(version.versionId, { ...version, parentId });
        replacedIds.add(parentId);
      }
    },

    /** A report is false if the current version was made from the loser. */
    async checkNewConflicts(device) {
      const rows = await queryDatabase(
        device.services,
        `SELECT id, licenseId, versionId FROM license_revisions
         WHERE reason = 'conflict'`,
      );
      for (const { id, licenseId, versionId } of rows) {
        const key = `${device.name}/${id}`;
        if (!reports.has(key)) {
          reports.set(key, { versionId });
          const current = await readVersion(device, licenseId);
          if (isDescendant(current.versionId, versionId)) {
            violations.push(`false conflict for ${versionId}`);
          }
        }
      }
    },

    /** A version that reached the cloud must not depend on its device's return. */
    checkCloudWrites(cloud) {
      const previousIds = cloudVersionIds.get(cloud);
      const currentIds = new Map();
      for (const [name, { body }] of cloud.records) {
        const { versionId } = JSON.parse(body);
        const previousId = previousIds?.get(name) ?? versionId;
        currentIds.set(name, versionId);
        if (previousId !== versionId && !isAccountedFor(previousId)) {
          violations.push(`${previousId} was overwritten in the cloud unseen`);
        }
      }
      cloudVersionIds.set(cloud, currentIds);
    },

    listLostVersionIds(currentVersionIds) {
      return [...versions.keys()].filter(
        id => !currentVersionIds.includes(id) && !isAccountedFor(id),
      );
    },
  };
}
