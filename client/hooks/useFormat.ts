import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export const BYTES_PER_MB = 1_000_000;

const twoDigits = (value: number) => String(value).padStart(2, '0');
/** Made once: on Android, Hermes builds each formatter in Java. */
const GROUPED = new Intl.NumberFormat('en-US');
const grouped = (value: number) => GROUPED.format(Math.round(value));

/** Distances, times and sizes as every screen writes them. */
export function useFormat() {
  const { t } = useTranslation();
  return useMemo(() => {
    function distanceParts(metres: number) {
      const rounded = Math.round(metres / 10) * 10;
      if (rounded < 1000) return { value: String(rounded), unit: t('common.metres') };
      const km = metres / 1000;
      return { value: km < 9.95 ? km.toFixed(1) : grouped(km), unit: t('common.kilometres') };
    }
    return {
      count: grouped,
      distanceParts,
      distance(metres: number) {
        const { value, unit } = distanceParts(metres);
        return `${value} ${unit}`;
      },
      duration(seconds: number) {
        const total = Math.max(1, Math.round(seconds / 60));
        const [hours, minutes] = [Math.floor(total / 60), total % 60];
        if (hours === 0) return t('common.minutes', { minutes });
        return t(minutes === 0 ? 'common.hours' : 'common.hoursMinutes', { hours, minutes });
      },
      clockTime(epochMs: number) {
        const time = new Date(epochMs);
        return `${twoDigits(time.getHours())}:${twoDigits(time.getMinutes())}`;
      },
      size(bytes: number) {
        const mb = bytes / BYTES_PER_MB;
        if (mb >= 999.5) return `${Number((mb / 1000).toFixed(1))} GB`;
        return `${mb >= 10 ? Math.round(mb) : Math.ceil(mb * 10) / 10} MB`;
      },
    };
  }, [t]);
}
