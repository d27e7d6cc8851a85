// A session stores its sentence, so none names a distance, a weekday or a neighboring session.
export const purpose = {
  easy: {
    base: 'Easy running builds the aerobic base your %{goal} stands on. Go slow enough to chat.',
    build:
      'Relaxed running adds fitness while your legs absorb the bigger days. Keep it conversational.',
    peak: 'Your training is at its heaviest. Keeping this one gentle is what lets the big days count.',
    taper: 'The work is done. A short, light run keeps your legs loose for your %{goal}.',
    cutback: 'This one is short on purpose. Easing off every few weeks lets your training sink in.',
  },
  long: {
    base: 'Time on your feet strengthens your heart, muscles and tendons. Start slow and finish comfortable.',
    build:
      'The long run grows the endurance your %{goal} needs. Hold back early so you finish strong.',
    peak: 'One of your longest runs before the %{goal}. Use it to rehearse your shoes, breakfast and drinks.',
    taper:
      'A shorter long run holds on to your endurance while your legs freshen up for the %{goal}.',
    cutback: 'A step back in distance gives your legs time to adapt, so you come back stronger.',
  },
  tempo: {
    base: 'A little comfortably hard running teaches you to settle into a rhythm without straining.',
    build:
      'Tempo running raises the pace you can hold without tiring. Aim for comfortably hard, never all out.',
    peak: 'Holding a strong, even effort as you tire is just what your %{goal} will ask of you.',
    taper:
      'A short stretch at tempo keeps your rhythm sharp for the %{goal} and leaves your legs fresh.',
  },
  intervals: {
    base: 'A few short repeats wake up your stride. Run them smooth, and take every recovery slowly.',
    build:
      'Fast repeats train your body to use more oxygen, so every other pace feels easier. Keep them even.',
    peak: 'These repeats put the final edge on your speed for the %{goal}. Make the last as good as the first.',
    taper: 'A few quick repeats remind your legs how fast feels. Finish knowing you could do more.',
  },
  fartlek: {
    base: 'Playful surges add a little speed with no pace to hit. Pick it up by feel, and jog in between.',
    build: 'Changing gears by feel keeps your legs quick without the strain of a full workout.',
    peak: 'Surging and settling again prepares you for the hills and pace changes of your %{goal}.',
    taper:
      'A few light surges keep the spring in your legs for the %{goal}. Quick and relaxed is enough.',
  },
  trial: {
    base: 'A 5K at your best even effort shows how far you’ve come and keeps your paces up to date.',
    build: 'A hard, even 5K checks that your paces still match your growing fitness.',
    peak: 'A hard 5K is a dress rehearsal for your %{goal}: warm up, pace it evenly and finish strong.',
    taper: 'A controlled 5K confirms the pace for your %{goal}. Keep a little in reserve.',
  },
  race: 'This is the %{goal} you trained for. Start calmly, settle into your pace and enjoy the finish.',
  raceRunWalk:
    'This is the %{goal} you trained for. Take your walking breaks from the start and enjoy the finish.',
  easyRunWalk:
    'Walking breaks let your legs get used to running without overdoing it. Keep the running gentle.',
  longRunWalk:
    'A longer outing builds your stamina. Take every walking break, even while you feel fresh.',
  firstTrial:
    'This 5K sets every pace in your plan. Run it hard but evenly, and save a little for the end.',
  comfortableTrial:
    'Run and walk at a comfortable effort. Finishing sets your paces, but it’s fine to stop early.',
  rest: {
    base: 'Your body adapts between runs, so a day off is part of the training.',
    build: 'Rest is when training turns into fitness. Save your legs for the next run.',
    peak: 'Your biggest weeks need real rest. Eat well, sleep well and leave the shoes by the door.',
    taper: 'Rest is the training now. Every quiet day stores energy for your %{goal}.',
    afterLong: 'Your legs are rebuilding after yesterday’s long run. A walk is plenty today.',
    afterHard: 'Yesterday’s effort turns into fitness while you rest. Let it sink in.',
    beforeLong: 'Rest today so you start tomorrow’s long run on fresh legs.',
    beforeRace: 'Tomorrow is race day. Lay out your gear, eat what you know and put your feet up.',
  },
};
