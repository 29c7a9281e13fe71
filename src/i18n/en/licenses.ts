export const licenses = {
  title: 'Licenses',
  groups: [
    {
      heading: 'Finding your cat’s eyes',
      credits: [
        {
          title: 'The Oxford-IIIT Pet Dataset',
          detail:
            'By Parkhi, Vedaldi, Zisserman and Jawahar. Purrlapse’s eye detector learned from these photos, with eye positions added.\nCC BY-SA 4.0',
        },
        {
          title: 'The eye detector',
          detail: 'It runs on this phone, and is shared under the same license.\nCC BY-SA 4.0',
        },
        {
          title: 'The CAT dataset',
          detail: 'By Zhang, Sun and Tang. Used only to measure the detector.',
        },
      ],
    },
    {
      heading: 'Fonts and icons',
      credits: [
        {
          title: 'Caveat',
          detail: 'Copyright 2014 The Caveat Project Authors\nSIL Open Font License 1.1',
        },
        {
          title: 'Inter',
          detail: 'Copyright 2020 The Inter Project Authors\nSIL Open Font License 1.1',
        },
        { title: 'Material Design Icons', detail: 'Pictogrammers\nApache License 2.0' },
        {
          title: 'React Native Vector Icons',
          detail: 'Copyright 2015 Joel Arvidsson\nMIT License',
        },
      ],
    },
  ],
}
