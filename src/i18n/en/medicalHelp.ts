export const medicalHelp = {
  title: 'When to get medical help',
  caption: 'Warning signs, and how soon to act',
  introduction:
    'Serious problems with a coil are rare. If you notice one of these signs, act on it, whatever your diary or prediction says.',
  emergency: {
    title: 'Call emergency services',
    advice: 'Dial 112, or 999 in the UK and Ireland.',
    signs: [
      'Sudden or severe pain in your belly, above all if you also feel faint or sick, look pale, or have pain at the tip of your shoulder',
      'Bleeding that soaks more than one pad or tampon an hour',
      'Bleeding with faintness, marked weakness, chest discomfort or shortness of breath',
      'Signs of a stroke, heart attack, blood clot or severe allergy, such as a drooping face, slurred speech, chest pain or trouble breathing',
      'Thoughts of ending your life',
    ],
  },
  urgent: {
    title: 'Get care today',
    advice: 'Call your doctor now, or the out-of-hours service if they are closed.',
    signs: [
      'Fever or strong pain in the first days after placement',
      'Pain or bleeding that gets worse after placement',
      'A positive pregnancy test, or you think you may be pregnant',
      'Pain low in your belly on one side',
      'Pain with a missed period, or with new bleeding after a time without any',
      'Signs of infection: pain low in your belly, fever, chills, unusual discharge or genital sores',
      'A very severe headache, or a migraine for the first time',
      'Yellow skin or eyes',
    ],
  },
  soon: {
    title: 'Get advice within days',
    advice: 'Contact your doctor or clinic.',
    signs: [
      'The threads are missing or much shorter, you can feel the plastic, or the coil has come out. Use condoms until it is checked. If you had sex in the past week, call today, as you could become pregnant',
      'Bleeding that stays heavier than usual, goes on for a long time, increases after a light phase, or worries you',
      'Six weeks since your last period began, and pregnancy has not been ruled out. Take a test too',
      'Pain during sex',
      'Possible contact with a sexually transmitted infection, or an HIV diagnosis for you or your partner',
      'A marked rise in your blood pressure',
      'Changes in your mood, or feeling depressed',
    ],
  },
  closing:
    'This list cannot cover everything. If something feels wrong, ask a healthcare professional. Nobody monitors your diary.',
};
