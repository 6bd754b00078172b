import type { Services } from '../services/Services';

export async function cleanUpStorage(_services: Services): Promise<void> {}
