import com.google.gson.Gson
import com.yonday.liveactivities.content.LiveActivityContent
import com.yonday.widgets.snapshot.CounterReading
import com.yonday.widgets.snapshot.WidgetSnapshot
import java.io.File
import java.util.TimeZone

// Run by .ci/native with the directory that writeFixture.ts fills.

private const val HOUR_MS = 3_600_000L

private data class ReadingCase(
    val widgetId: String,
    val timeZone: String,
    val nowMs: Long,
    val expected: CounterReading?,
)

private data class Cases(
    val nowMs: Long,
    val readings: List<ReadingCase>,
    val rotationIds: List<String>,
)

private fun <Value> expectEqual(
    actual: Value,
    expected: Value,
    context: String = "",
) = check(actual == expected) { "Expected $expected, but got $actual $context" }

private fun runTest(
    name: String,
    body: () -> Unit,
) {
    println("Kotlin: $name")
    body()
}

fun main(arguments: Array<String>) {
    fun readFixture(name: String) = File(arguments[0], name).readText()
    val cases = Gson().fromJson(readFixture("cases.json"), Cases::class.java)
    val snapshot = WidgetSnapshot.decode(readFixture("snapshot.json"))!!
    val free = WidgetSnapshot.decode(readFixture("free-snapshot.json"))!!
    val activity = LiveActivityContent.decode(readFixture("activity.json"))
    val zeroMs = cases.nowMs + 2 * HOUR_MS

    runTest("agrees with the TypeScript reader in ${cases.readings.size} cases") {
        for (case in cases.readings) {
            val reading = snapshot.readCounter(snapshot.findWidget(case.widgetId)!!, case.nowMs, TimeZone.getTimeZone(case.timeZone))
            expectEqual(reading, case.expected, "for $case")
        }
    }

    runTest("decodes a title with quotes and other scripts") {
        expectEqual(snapshot.widgets.first().label, "✈️ Trip \"2027\" \\ رحلة")
    }

    runTest("rejects another version") {
        expectEqual(WidgetSnapshot.decode(readFixture("snapshot.json").replace("\"version\":1", "\"version\":2")), null)
    }

    runTest("rejects a truncated file") {
        expectEqual(WidgetSnapshot.decode(readFixture("snapshot.json").take(500)), null)
    }

    runTest("lists each configured event once") {
        expectEqual(snapshot.listRotation(snapshot.widgets[1], null).map { it.id }, cases.rotationIds)
    }

    runTest("steps past locked widgets and back to the selected one") {
        expectEqual(free.listRotation(free.widgets[0], "wedding").map { it.id }, listOf("wedding-widget", "trip-widget"))
    }

    runTest("keeps the current event when the number of configurations changes") {
        val ids = listOf(free, snapshot).map { it.listRotation(it.widgets[0], "wedding").first().id }
        expectEqual(ids, listOf("wedding-widget", "wedding-widget"))
    }

    runTest("returns to the selected event if the current one was deleted") {
        expectEqual(free.listRotation(free.widgets[1], "deleted").first().id, "wedding-widget")
    }

    runTest("finishes a live activity at zero") {
        expectEqual(listOf(zeroMs - 1, zeroMs).map { activity.getFrame(it).isFinished }, listOf(false, true))
    }

    runTest("promotes a live activity only in its last hour") {
        expectEqual(listOf(zeroMs - HOUR_MS - 1, zeroMs - HOUR_MS, zeroMs).map(activity::isPromoted), listOf(false, true, false))
    }

    runTest("updates a live activity exactly at zero") {
        expectEqual(activity.getNextUpdateMs(zeroMs - 1000), zeroMs)
    }

    runTest("measures a live activity's progress") {
        expectEqual(activity.progress?.getPercent(zeroMs - HOUR_MS), 50)
    }
}
