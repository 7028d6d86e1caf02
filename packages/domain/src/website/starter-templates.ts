import type { Faq, Trade, WebsiteContent } from './website-content.ts';

type StarterTemplate = Pick<WebsiteContent, 'headline' | 'tagline' | 'about' | 'services' | 'faqs' | 'accent'>;

// An owner may publish this text unread. It claims no licence, insurance, guarantee, price, experience or opening hours,
// and lists no work that needs a licence beyond the trade's own, such as gas fitting or termite treatment.

const priceFaq: Faq = {
  question: 'How much will it cost?',
  answer: 'It depends on the job. Tell us what you need and where you are, and ask us for a quote.',
};

const bookingFaq: Faq = {
  question: 'How do I book?',
  answer: 'Get in touch with your suburb and a few details about the job, and we can talk about a time that suits.',
};

export const starterTemplates: Record<Trade, StarterTemplate> = {
  plumbing: {
    accent: 'green',
    headline: 'Leaks, drains and hot water, sorted.',
    tagline: 'Plumbing repairs and installations for homes and businesses.',
    about:
      "A dripping tap, a slow drain or a cold shower can throw out your whole day. We take on plumbing jobs big and small, from a quick repair to the pipework for a new bathroom.\n\nTell us what's happening, and we'll talk you through the options.",
    services: ['Blocked drains', 'Hot water', 'Leaks and burst pipes', 'Taps and mixers', 'Toilets', 'Renovations'],
    faqs: [
      {
        question: 'What should I do if a pipe bursts?',
        answer: 'Turn off the water at the meter, keep clear of any wet power points, and then give us a call.',
      },
      {
        question: 'How can I tell if I have a hidden leak?',
        answer: 'Turn off every tap and read your water meter. If it has moved an hour later, you may have a leak.',
      },
      priceFaq,
      bookingFaq,
    ],
  },
  electrical: {
    accent: 'charcoal',
    headline: 'Lights, power and everything between.',
    tagline: 'Electrical repairs and installations for homes and businesses.',
    about:
      "Whether you need one more power point or a new switchboard, good electrical work starts with understanding how you use your space.\n\nTell us what you have in mind, or what has stopped working, and we'll talk you through the options.",
    services: ['Lighting', 'Power points', 'Switchboards', 'Safety switches', 'Smoke alarms', 'Ceiling fans'],
    faqs: [
      {
        question: 'Why does my safety switch keep tripping?',
        answer:
          'A faulty appliance is a common cause. Unplug everything on that circuit and reset the switch. If it trips again, leave it off and give us a call.',
      },
      {
        question: 'What if I see sparks or smell burning?',
        answer: 'Turn off the main switch if it is safe to reach, and keep away. If there is smoke or fire, call 000.',
      },
      priceFaq,
      bookingFaq,
    ],
  },
  cleaning: {
    accent: 'purple',
    headline: 'Come home to clean.',
    tagline: 'Regular and one-off cleaning for homes and workplaces.',
    about:
      "There are better things to do with your weekend. We clean homes and workplaces, as a regular visit or a one-off when you're moving or catching up.\n\nTell us about your place and what matters most to you, and we'll plan the clean around it.",
    services: ['Regular cleans', 'End of lease', 'Spring cleans', 'Offices', 'Ovens and kitchens', 'Windows'],
    faqs: [
      {
        question: 'Do I need to be home?',
        answer: "Tell us what you'd prefer when you book, and we can talk about access.",
      },
      {
        question: 'How should I get ready?',
        answer: 'Clear the benches and floors if you can, and let us know about pets and any delicate surfaces.',
      },
      priceFaq,
      bookingFaq,
    ],
  },
  landscaping: {
    accent: 'green',
    headline: "A garden you'll want to be in.",
    tagline: 'Landscaping and garden care, from a tidy-up to a fresh start.',
    about:
      "Every yard has its own soil, sun and slope. We look after gardens and build new ones, to suit the block and the people who use it.\n\nTell us how you'd like to use your outdoor space, and we'll talk you through some ideas.",
    services: ['Garden makeovers', 'Lawns and turf', 'Planting', 'Hedges and pruning', 'Mulching', 'Garden care'],
    faqs: [
      {
        question: "What if I don't know what I want yet?",
        answer: 'A few pictures of gardens you like, and a rough budget, are enough to start the conversation.',
      },
      {
        question: 'When is the best time to plant?',
        answer:
          'Autumn and spring suit many plants, though it depends on the plant and your climate. Ask us about yours.',
      },
      priceFaq,
      bookingFaq,
    ],
  },
  pest_control: {
    accent: 'red',
    headline: 'Show pests the door.',
    tagline: 'Pest treatments and advice for homes and businesses.',
    about:
      "Ants in the pantry or scratching in the roof? Dealing with a pest starts with finding out what it is and how it's getting in.\n\nTell us what you've seen and where, and we'll talk you through the options.",
    services: ['Cockroaches', 'Ants', 'Spiders', 'Rats and mice', 'Fleas', 'Wasps'],
    faqs: [
      {
        question: 'What about children and pets?',
        answer:
          'Tell us about children, pets, fish tanks and allergies when you book, and ask what precautions to take.',
      },
      {
        question: 'How should I get ready?',
        answer: 'It depends on the treatment. Putting away food, toys and pet bowls is a good start.',
      },
      priceFaq,
      bookingFaq,
    ],
  },
  pool_service: {
    accent: 'teal',
    headline: 'Less scooping. More swimming.',
    tagline: 'Pool cleaning, water testing and equipment care.',
    about:
      "A pool is for swimming in, not for spending Saturday on. We clean pools, balance the water and look after the equipment, as a regular visit or a one-off.\n\nTell us about your pool, and we'll talk you through what it needs.",
    services: ['Regular servicing', 'Water testing', 'Green pools', 'Filter cleaning', 'Pump checks', 'Spas'],
    faqs: [
      {
        question: 'Why has my pool turned green?',
        answer:
          'Usually it is algae, which grows when chlorine is low or the filter runs too little. Stay out of the water until it is treated.',
      },
      {
        question: 'How often does a pool need a service?',
        answer:
          'It depends on the season, the trees nearby and how much you swim. Most pools need more care in summer.',
      },
      priceFaq,
      bookingFaq,
    ],
  },
  locksmithing: {
    accent: 'blue',
    headline: 'Locked out, moving in or locking up.',
    tagline: 'Locks and keys for homes and businesses.',
    about:
      "Lost keys, a stiff lock or a new address are all good reasons to call a locksmith. We open, repair, rekey and replace locks on doors and windows.\n\nTell us what's happened, and we'll talk you through the options.",
    services: ['Lockouts', 'Rekeying', 'New locks', 'Lock repairs', 'Key cutting', 'Window locks'],
    faqs: [
      {
        question: "I've lost my keys. Do I need new locks?",
        answer: 'Not always. Many locks can be rekeyed, so the old keys stop working and the lock stays.',
      },
      {
        question: "What should I have ready if I'm locked out?",
        answer: 'Your address, the kind of door and lock, and something that shows you live there.',
      },
      priceFaq,
      bookingFaq,
    ],
  },
  appliance_repair: {
    accent: 'blue',
    headline: 'Repair it before you replace it.',
    tagline: 'Repairs for kitchen and laundry appliances.',
    about:
      "When the washing machine stops, the washing doesn't. We find faults in household appliances and repair them.\n\nTell us the brand, the model and what it's doing, and we'll talk you through the options.",
    services: ['Washing machines', 'Dryers', 'Dishwashers', 'Electric ovens', 'Rangehoods', 'Fault finding'],
    faqs: [
      {
        question: 'Is it worth repairing?',
        answer: 'That depends on its age, the fault and the price of parts. Ask us before you buy a new one.',
      },
      {
        question: 'Where do I find the model number?',
        answer: 'Look for a sticker inside the door, or on the back or side of the appliance.',
      },
      priceFaq,
      bookingFaq,
    ],
  },
  other: {
    accent: 'charcoal',
    headline: "Got a job that needs doing? Let's talk.",
    tagline: 'Repairs, installations and maintenance for homes and businesses.',
    about:
      "Every property has a list of jobs waiting to be done. We'd like to help with yours.\n\nTell us what you need, and we'll talk you through the options.",
    services: ['Repairs', 'Installations', 'Maintenance'],
    faqs: [priceFaq, bookingFaq],
  },
};
