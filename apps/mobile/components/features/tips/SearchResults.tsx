import type { ReactNode } from "react";
import { Card } from "@/components/ui/Card";
import { formatCount } from "@/components/ui/formatCount";
import { Notice } from "@/components/ui/Notice";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { ArticleRow } from "./ArticleRow";
import { CategoryGrid } from "./CategoryGrid";
import { MedicalDisclaimer } from "./MedicalDisclaimer";
import { ExpandableSymptomCard, SymptomCard } from "./SymptomCard";
import { searchTips, type TipResults } from "./searchTips";
import { URGENCY_PRESENTATIONS } from "./urgencies";

const NO_MATCH_TITLE = "No match — try other words";
const HEALTH_REMINDER =
  "For pain, itching, swelling or a change in the nail itself, stop and ask a doctor. For trouble breathing or product in an eye, get help now.";

function describeResults({ symptoms: [bestSymptom], articles }: TipResults): string {
  if (bestSymptom?.help) {
    const { urgency, advice } = bestSymptom.help;
    return `${bestSymptom.title}. ${URGENCY_PRESENTATIONS[urgency].label}. ${advice}`;
  }
  if (bestSymptom) return `Best match: ${bestSymptom.title}`;
  return articles.length > 0 ? formatCount(articles.length, "article") : NO_MATCH_TITLE;
}

export function SearchResults({ query }: { query: string }): ReactNode {
  const results = searchTips(query);
  const { symptoms, articles } = results;
  const [bestSymptom, ...otherSymptoms] = symptoms;
  useAnnouncement(describeResults(results));

  if (!bestSymptom && articles.length === 0) {
    return (
      <>
        <Notice
          tone="accent"
          icon="search-outline"
          title={NO_MATCH_TITLE}
          message={`Say what you see or feel, and where. ${HEALTH_REMINDER}`}
        />
        <CategoryGrid />
      </>
    );
  }
  return (
    <>
      {bestSymptom && <SymptomCard symptom={bestSymptom} />}
      {/* Keywords can miss a health sign in unusual words, so no result may read as an all-clear. */}
      {!bestSymptom?.isHealthRisk && (
        <Notice tone="warning" icon="medkit-outline" message={HEALTH_REMINDER} />
      )}
      {otherSymptoms.length > 0 && <SectionHeader title="It could also be" />}
      {otherSymptoms.map((symptom) => (
        <ExpandableSymptomCard key={symptom.id} symptom={symptom} />
      ))}
      {symptoms.some(({ isHealthRisk }) => isHealthRisk) && <MedicalDisclaimer />}
      {articles.length > 0 && (
        <>
          <SectionHeader title="Articles" />
          <Card variant="list">
            {articles.map((article) => (
              <ArticleRow key={article.id} article={article} />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
