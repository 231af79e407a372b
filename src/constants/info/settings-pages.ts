import type { InfoPage } from './types';

export const MODULES_PAGE: InfoPage = {
  title: 'Sound modules',
  intro: 'A module holds the words, pictures and audio for one sound. R, S and L are all free.',
  steps: [
    'Connect to the internet and tap a sound to download it.',
    'Wait until it says Ready. From then on it works with no connection.',
    'Add, update or remove sounds any time in Settings, under Manage modules.',
  ],
  sectionsTitle: 'Good to know',
  sections: [
    {
      title: 'Which sound first?',
      text: 'Work on one at a time. Choose the sound that gets in the way most, or the one a speech-language pathologist suggests.',
    },
    {
      title: 'If a download fails',
      text: 'Check the connection and the free space on this device, then tap “Download failed, retry.” If an update fails, the installed version keeps working.',
    },
    { title: 'If a module is locked', text: 'It needs a newer version of the app.' },
    {
      title: 'Removing a module',
      text: 'Only its pictures and audio are removed. Saved sessions and levels stay.',
    },
  ],
};

export const SETTINGS_PAGE: InfoPage = {
  title: 'Settings',
  intro: 'These choices apply to everyone who practices on this device.',
  steps: [
    'Adjust how drills sound and move. Changes are saved right away.',
    'Use Manage modules to add or remove sounds.',
    'Use Back up and restore now and then, since records live only on this device.',
  ],
  sectionsTitle: 'What each setting does',
  sections: [
    {
      title: 'Voice prompts',
      text: 'On: each card is read aloud. Off: it plays only when you tap Listen. Bombardment, Discrimination and Chorus always play.',
    },
    {
      title: 'Prompt voice volume',
      text: 'Sets how loud the app’s voice is. It doesn’t change your recordings.',
    },
    {
      title: 'Auto-advance delay',
      text: 'The wait between a score and the next card, up to three seconds. In Bombardment it lengthens the gap between words.',
    },
    {
      title: 'Advancement threshold',
      text: 'The goal: the accuracy needed in two sessions in a row to move up. 80% is usual. A change applies to later sessions only.',
    },
    {
      title: 'Keep recordings',
      text: 'Off: recordings are deleted when the session ends. On: they are saved with the session, to play from Progress.',
    },
  ],
};

export const BACKUP_PAGE: InfoPage = {
  title: 'Back up and restore',
  intro:
    'Records stay on this device and are not in its cloud backup. A backup file keeps them safe and moves them to a new phone.',
  steps: [
    'Tap Back up and save the file somewhere off this device.',
    'On the new device, open this screen, tap Restore and choose the file.',
    'Check what will be replaced, then confirm.',
  ],
  sectionsTitle: 'Good to know',
  sections: [
    {
      title: 'What a backup holds',
      text: 'Names, notes, sessions, levels and settings. Recordings and sound modules are left out. The file has no password, so keep it private.',
    },
    {
      title: 'Restore replaces',
      text: 'It replaces the records and kept recordings on this device; it doesn’t merge them. Downloaded modules stay.',
    },
    {
      title: 'If a file is refused',
      text: 'The message says why, and nothing on this device changes. A backup from a newer version needs an app update first.',
    },
  ],
};

export const ERASE_PAGE: InfoPage = {
  title: 'Erase all data',
  intro: 'This returns the app to how it was when first installed. It can’t be undone.',
  steps: [
    'Make a backup first if the records may be needed again.',
    'Tap Erase all data and confirm.',
    'Download a sound to start again.',
  ],
  sectionsTitle: 'Good to know',
  sections: [
    {
      title: 'What is erased',
      text: 'Every profile, session and recording, along with settings, the error log and the sound modules. Files already saved or sent outside the app stay where they are.',
    },
    {
      title: 'Removing less',
      text: 'To remove one person, use Delete at the bottom of their edit form. To free up space, use Manage modules.',
    },
  ],
};

export const ERROR_LOG_PAGE: InfoPage = {
  title: 'Error log',
  intro: 'A list of things that went wrong, such as audio that would not play. Empty is good.',
  steps: [
    'Find the entry from the time of the problem.',
    'If audio keeps failing, remove that sound in Manage modules and download it again.',
    'If you ask for help, include what the entry says.',
  ],
  sectionsTitle: 'Good to know',
  sections: [
    {
      title: 'Privacy',
      text: 'The log keeps the latest 500 entries and holds no one’s name. The app never sends it anywhere by itself.',
    },
    {
      title: 'When audio won’t play',
      text: 'The drill shows the text and goes on. In Discrimination, that word is skipped without a score.',
    },
  ],
};

export const ABOUT_PAGE: InfoPage = {
  title: 'About and credits',
  intro: 'The app’s version, and the work of others that it is built on.',
  steps: [
    'Note the version number if you are reporting a problem.',
    'Read the credits to see where the pictures, voice and fonts come from.',
  ],
  sectionsTitle: 'Good to know',
  sections: [
    {
      title: 'The voice',
      text: 'The models are spoken by a computer voice with a General American accent. If a word sounds unclear, Skip it.',
    },
    {
      title: 'Privacy',
      text: 'There is no account. The app goes online only for sound modules, and records leave this device only when you share them.',
    },
  ],
};
