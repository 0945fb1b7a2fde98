import { useTranslation } from 'react-i18next';
import { getSoundErrorKey } from '../../utils/soundFormat';
import { Banner } from '../Banner';

/** Renders nothing without `errorCode`. */
export function SoundImportError({ errorCode, className }) {
  const { t } = useTranslation();
  return errorCode ? (
    <Banner tone="danger" title={t(getSoundErrorKey(errorCode))} className={className} />
  ) : null;
}
