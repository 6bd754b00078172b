import { useEffect, useMemo, useState } from 'react';
import {
  createApplicationMatcher,
  type ApplicationMatcher,
} from '../files/applicationMatcher';
import type { InstalledApplication } from '../services/InstalledApplications';
import { logFailure } from '../services/logFailure';
import { useServices } from '../services/ServicesContext';

/** The matcher finds nothing until the installed applications are listed. */
export function useApplicationMatcher(): ApplicationMatcher {
  const { installedApplications, logger } = useServices();
  const [applications, setApplications] = useState<InstalledApplication[]>([]);

  useEffect(() => {
    installedApplications
      .listApplications()
      .then(setApplications, error =>
        logFailure(logger, 'listApplications', error),
      );
  }, [installedApplications, logger]);

  return useMemo(() => createApplicationMatcher(applications), [applications]);
}
