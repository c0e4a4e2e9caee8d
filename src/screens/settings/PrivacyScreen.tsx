import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Article, type ArticleTopic } from '@/src/components/articles/Article';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';

const TOPICS: ArticleTopic[] = [
  {
    icon: 'cellphone-lock',
    heading: msg`It stays on your phone`,
    body: msg`Your dates, diary, photos, appointments and everything you measure are stored only here. Photos are saved without their location.`,
  },
  {
    icon: 'bell-outline',
    heading: msg`Reminders`,
    body: msg`They are off until you turn them on, and come from this phone alone. Their words say nothing about pregnancy.`,
  },
  {
    icon: 'shield-check-outline',
    heading: msg`Backups, books and pictures`,
    body: msg`The files you export are not encrypted, so anyone who has one can open it. A book holds your diary and your pregnancy’s dates, but no entry you left out, and none of your measurements or appointments. The page for your clinician holds nothing from your diary.`,
  },
  {
    icon: 'cloud-outline',
    heading: msg`Your phone’s own backup`,
    body: msg`An iPhone’s device backup, in iCloud or on a computer, includes Tenmoon’s data. Android’s cloud backup does not, but moving to a new Android phone by cable or Wi-Fi can copy it.`,
  },
  {
    icon: 'bug-outline',
    heading: msg`Crash reports`,
    body: msg`If the app fails, it may send its publisher the kind of error, the place in the code, and the app and system versions. A report never holds your dates, words, photos or weights.`,
  },
  {
    icon: 'trash-can-outline',
    heading: msg`Deleting`,
    body: msg`“Delete all data” in Settings removes everything from the app. Files you exported stay where you put them.`,
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <>
      <ScreenHeader title={t`Privacy`} exit="back" />
      <Article introduction={t`Tenmoon has no account, no ads and no analytics.`} topics={TOPICS} />
    </>
  );
}
