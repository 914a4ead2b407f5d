import { defineScreenState } from '../screenState';

const WITH_HISTORY = { path: '/report', historyWeekCount: 12 };

defineScreenState('report--empty', async (app) => {
  await app.launchConfigured({ path: '/report' });
  await app.expectText('No rides in the last 12 weeks');
});

defineScreenState('report--preview', async (app) => {
  await app.launchConfigured(WITH_HISTORY);
  await app.expectText('Target zone: 100–116 bpm');
});

defineScreenState('report--busy', async (app) => {
  await app.launchConfigured(WITH_HISTORY);
  await app.runInApp(({ ports }) => {
    ports.pdfRenderer.renderPdf = () => new Promise(() => {});
  });
  await app.pressControl('Share PDF');
  await app.expectText('Making your PDF…');
});

defineScreenState('report--failure', async (app) => {
  await app.launchConfigured(WITH_HISTORY);
  await app.runInApp(({ ports }) => (ports.fileSharing.isFailing = true));
  await app.pressControl('Share PDF');
  await app.expectText(/couldn’t make the PDF/);
});
