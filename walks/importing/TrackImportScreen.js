import { useState } from 'react';
import ImportIntro from './components/ImportIntro';
import ImportProgress from './components/ImportProgress';
import ImportReview from './components/ImportReview';
import useTrackImport from './hooks/useTrackImport';

export default function TrackImportScreen() {
  const { progress, review, read, commit, cancel } = useTrackImport();
  const [answers, setAnswers] = useState({});
  const updateAnswer = ({ id }, fields) =>
    setAnswers((current) => ({ ...current, [id]: { ...current[id], ...fields } }));

  if (progress) {
    const title = review ? 'Saving your walks' : 'Reading your tracks';
    return <ImportProgress title={title} {...progress} onCancel={cancel} />;
  }
  if (!review) {
    return <ImportIntro read={read} />;
  }
  return (
    <ImportReview
      review={review}
      answers={answers}
      onAnswer={updateAnswer}
      read={read}
      commit={commit}
    />
  );
}
