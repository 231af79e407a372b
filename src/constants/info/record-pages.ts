import type { PageContext } from './page-context';
import type { InfoPage } from './types';

export function buildStudentsPage({ isSelf }: PageContext): InfoPage {
  const profileNoun = isSelf ? 'profile' : 'student';
  return {
    title: isSelf ? 'Profiles' : 'Students',
    intro: isSelf
      ? 'Your profile is here, with anyone else who practices on this device.'
      : 'Everyone who practices on this device, with their sound, level and last session.',
    steps: [
      `Tap the plus button to add a ${profileNoun}.`,
      'Tap the play button beside a name to start at the recommended level.',
      'Tap a name to see levels and recent sessions, or to edit it.',
    ],
    sectionsTitle: 'Good to know',
    sections: [
      {
        title: 'Finding someone',
        text: 'Type part of a name in the search box. Capitals and accents don’t matter.',
      },
      {
        title: 'Archiving or deleting',
        text: `Archive and Delete are at the bottom of the ${profileNoun}’s edit form. Archive keeps the history; Delete removes it for good.`,
      },
      {
        title: 'Bringing someone back',
        text: `Tap Archived at the end of the list, then restore the ${profileNoun}.`,
      },
    ],
  };
}

export function buildStudentFormPage({ isSelf }: PageContext): InfoPage {
  return {
    title: isSelf ? 'Your profile' : 'Adding and editing',
    intro: 'Only a name is needed. There is no account, and everything stays on this device.',
    steps: [
      'Enter a name of up to 40 characters. A first name and an initial is enough.',
      isSelf ? 'Choose Myself to score your own tries.' : 'Choose A child, An adult or Myself.',
      'Add notes if you like, up to 500 characters, then tap Save.',
    ],
    sectionsTitle: 'Good to know',
    sections: [
      {
        title: 'A child, An adult or Myself',
        text: 'A child gets large pictures and rewards for trying. An adult gets large text and plain figures. Myself adds Compare, for scoring your own recordings; only one profile can be Myself.',
      },
      {
        title: 'Notes',
        text: 'A good place for goals and cues that work. They are left out of CSV exports.',
      },
      {
        title: 'Archive and Delete',
        text: 'Both are at the bottom of this form when editing. Archive hides the name and keeps its history. Delete also removes its sessions and recordings, and can’t be undone.',
      },
    ],
  };
}

export function buildStudentDetailPage({ isSelf }: PageContext): InfoPage {
  return {
    title: isSelf ? 'Your levels' : 'Student overview',
    intro: `Where ${isSelf ? 'you stand' : 'this student stands'} with each sound, and what to practice next.`,
    steps: [
      'Choose R, S or L. Each sound has its own levels.',
      'Check the recommended level and the last three sessions.',
      'Tap Start session to practice, or Progress for the full history.',
    ],
    sectionsTitle: 'Good to know',
    sections: [
      {
        title: 'Changing the level',
        text: 'You have the last word. Change makes any level the active one and clears mastery from that level on. Saved sessions stay.',
      },
      {
        title: 'Mastered, Active and Skipped',
        text: 'Mastered levels are done. The active level is the one to work on now. A skipped level was passed over, and can still be practiced.',
      },
      {
        title: 'Program complete',
        text: `After Sentence, ${isSelf ? 'use your new sound' : 'practice the sound'} in conversation. Pick a few minutes each day to listen for it.`,
      },
    ],
  };
}

export function buildProgressPage({ isSelf }: PageContext): InfoPage {
  return {
    title: 'Progress',
    intro: `${isSelf ? 'Your accuracy' : 'Accuracy'} over time, one level at a time.`,
    steps: [
      `Choose ${isSelf ? 'your name' : 'a student'} and a sound at the top, then a level.`,
      'Each point on the chart is a saved session. The dashed line is the goal.',
      'Tap a row in the table to see every try in that session.',
    ],
    sectionsTitle: 'Reading and sharing',
    sections: [
      {
        title: 'Reading the chart',
        text: 'Look at the trend over several sessions, not at one day. Lower scores at the start of a new level are normal. Bombardment has no accuracy, only words heard.',
      },
      {
        title: 'Export CSV',
        text: 'Shares a spreadsheet file with one row per session: date, level, counts and accuracy. It includes names, so send it with care.',
      },
      {
        title: 'Progress note',
        text: isSelf
          ? 'Writes a short paragraph about your practice, to keep or to send to a therapist or tutor.'
          : 'Writes a short paragraph for a report or a family. Mastering a level here is not the same as meeting a therapy or IEP goal.',
      },
    ],
  };
}

export function buildSessionDetailPage({ isSelf }: PageContext): InfoPage {
  return {
    title: 'Session details',
    intro: `Every try in one of ${isSelf ? 'your' : 'the'} saved sessions, in order.`,
    steps: [
      'Look through the tries for words that were Almost or Incorrect.',
      'Play any kept recording to hear that try again.',
      'Note a few hard words to go over before the next session.',
    ],
    sectionsTitle: 'Good to know',
    sections: [
      {
        title: 'No recordings here?',
        text: 'Recordings stay only if Keep recordings was on in Settings when the session was saved.',
      },
      {
        title: 'Delete session',
        text: 'Removes the session and its recordings for good. Levels are worked out again without it, so the recommended level may change.',
      },
    ],
  };
}
