export const licenses = {
  title: 'Licenses',
  librariesHeading: 'Libraries and fonts',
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
      heading: 'Icons',
      credits: [{ title: 'Material Design Icons', detail: 'By Pictogrammers\nApache License 2.0' }],
    },
  ],
}
