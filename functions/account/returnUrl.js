import { getSetting } from '../common/settings';

const APP_RETURN_URL = 'fellmark://consent';

/** Whether a consent page's result may be forwarded to `url`. */
export function isAllowedReturnUrl(url) {
  return [APP_RETURN_URL, ...(getSetting('EXTRA_RETURN_URLS')?.split(',') ?? [])].includes(url);
}
